import { listBankLinks } from '@phusa/backend/bankLinks/bankAccounts';
import { getIdDetailsDrafts } from '@phusa/backend/kyc/documents';
import { answerPageRequest } from '@phusa/backend/kyc/page/endpoint';
import { PAGE_TOKEN_LIFETIME_MS } from '@phusa/backend/kyc/page/token';
import { getAudit, getStaff } from '@phusa/backend/store/collections';
import { CONSENT_VERSION, MAX_PHOTO_BYTES } from '@phusa/core';
import { beforeAll, describe, expect, test } from 'vitest';
import { createMovableClock } from '../../dev/stack/movableClock';
import {
  buildBankAccount,
  buildProfile,
  completeApplication,
  completePhotoSteps,
  createApplicantWithPhotos,
  createIdNumber,
  createPendingApplicant,
  getDecisionRequest,
  postToKycPage,
  readUser,
  SAMPLE_JPEG_BASE64,
  submitIdDetails,
} from '../support/applicants';
import { getContext } from '../support/stack';
import { createInProcessClient, createTestUser } from '../support/users';

const PHOTO_URI = `data:image/jpeg;base64,${SAMPLE_JPEG_BASE64}`;
const PHOTOS = { idFront: PHOTO_URI, idBack: PHOTO_URI, selfie: PHOTO_URI };

const DRAFT = { idNumber: '0790 90', birthDate: '25/0' };

let staff;

beforeAll(async () => {
  staff = await createTestUser({ roles: ['operations'] });
});

async function listAuditEntries(user) {
  const entries = await getAudit(getContext().db).where('target', '==', `users/${user.id}`).get();
  return entries.docs.map(entry => entry.data());
}

describe('an unfinished application', () => {
  let applicant;

  beforeAll(async () => {
    applicant = await createApplicantWithPhotos();
  });

  test('records the version and time of the consent', async () => {
    expect((await readUser(applicant)).consent).toEqual({
      version: CONSENT_VERSION,
      acceptedAt: expect.any(Number),
    });
  });

  test('takes no photo before the consent', async () => {
    const user = await createTestUser({ kycState: 'None' });

    await expect(
      user.call('uploadKycPhoto', { kind: 'selfie', jpegBase64: SAMPLE_JPEG_BASE64 }),
    ).rejects.toMatchObject({ code: 'ApplicationIncomplete' });
  });

  test.each([
    ['a file that is not a JPEG', Buffer.from('<svg/>')],
    ['a JPEG over 700 KB', Buffer.alloc(MAX_PHOTO_BYTES + 1, 'ffd8ff', 'hex')],
  ])('refuses %s', async (_description, file) => {
    await expect(
      applicant.call('uploadKycPhoto', { kind: 'selfie', jpegBase64: file.toString('base64') }),
    ).rejects.toMatchObject({ code: 'InvalidPhoto' });
  });

  test('stores a JPEG of exactly 700 KB', async () => {
    const other = await createApplicantWithPhotos();
    const jpegBase64 = Buffer.alloc(MAX_PHOTO_BYTES, 'ffd8ff', 'hex').toString('base64');

    await other.call('uploadKycPhoto', { kind: 'selfie', jpegBase64 });

    expect((await postToKycPage(other.pageUrl)).photos.selfie.endsWith(jpegBase64)).toBe(true);
  });

  test('cannot be submitted without the ID details', async () => {
    await expect(
      applicant.call('submitApplication', buildBankAccount(applicant)),
    ).rejects.toMatchObject({ code: 'ApplicationIncomplete' });
  });

  test('the page gives the photos to its own token', async () => {
    expect(await postToKycPage(applicant.pageUrl)).toEqual({ photos: PHOTOS });
  });

  test('gives operations no documents', async () => {
    const other = await createApplicantWithPhotos();
    await submitIdDetails(other, createIdNumber());

    await expect(staff.call('getKycDocuments', { userId: other.id })).rejects.toMatchObject({
      code: 'NotFound',
    });
  });

  test.each(['submitApplication', 'closeAccount'])(
    '%s deletes the draft of the page',
    async name => {
      const other = await createApplicantWithPhotos();
      await postToKycPage(other.pageUrl, { draft: DRAFT });
      expect((await postToKycPage(other.pageUrl)).draft).toEqual(DRAFT);
      await submitIdDetails(other, createIdNumber());

      await other.call(name, buildBankAccount(other));

      expect((await getIdDetailsDrafts(getContext().db).doc(other.id).get()).exists).toBe(false);
    },
  );

  test('the page gives nothing without a token', async () => {
    expect(await postToKycPage(applicant.pageUrl, { token: '' })).toEqual({ problem: 'Expired' });
  });

  test("the page gives nothing to another user's token with the id replaced", async () => {
    const other = await createApplicantWithPhotos();

    expect(await postToKycPage(other.pageUrl.replace(other.id, applicant.id))).toEqual({
      problem: 'Expired',
    });
  });

  test('the page gives nothing to an expired token', async () => {
    const clock = createMovableClock(Date.now() + PAGE_TOKEN_LIFETIME_MS);
    const token = applicant.pageUrl.split('#')[1];

    expect(await answerPageRequest({ ...getContext(), clock }, { token })).toEqual({
      problem: 'Expired',
    });
  });

  test('the page gives nothing after a sign-out of all devices', async () => {
    const other = await createApplicantWithPhotos();
    await other.call('signOutAllDevices', {});

    expect(await postToKycPage(other.pageUrl)).toEqual({ problem: 'Expired' });
  });

  test('neither the page nor the app can set kycState', async () => {
    const other = await createApplicantWithPhotos();
    const forged = { kycState: 'Active' };
    const details = { idNumber: createIdNumber(), birthDate: '25/03/1990', ...forged };

    await postToKycPage(other.pageUrl, { details, ...forged });
    await other.call('saveProfile', { ...buildProfile(other.fullName), ...forged });
    await other.call('submitApplication', { ...buildBankAccount(other), ...forged });

    expect((await readUser(other)).kycState).toBe('Pending');
  });

  test('of two simultaneous applications with one ID number, one is accepted', async () => {
    const idNumber = createIdNumber();
    const rivals = [await createApplicantWithPhotos(), await createApplicantWithPhotos()];
    await Promise.all(rivals.map(rival => submitIdDetails(rival, idNumber)));

    const results = await Promise.allSettled(
      rivals.map(rival =>
        createInProcessClient(getContext(), rival)('submitApplication', buildBankAccount(rival)),
      ),
    );

    expect(results.filter(result => result.status === 'rejected')).toMatchObject([
      { reason: { code: 'IdNumberInUse' } },
    ]);
  });
});

describe('a submitted application', () => {
  let applicant;

  beforeAll(async () => {
    applicant = await createPendingApplicant();
  });

  test('the documents that its owner can read hold no ID number, photo or full bank number', async () => {
    const readableJson = JSON.stringify([
      await readUser(applicant),
      await listBankLinks(getContext().db, applicant.id),
    ]);

    expect(readableJson).toContain('•••• 7890');
    expect(readableJson).not.toContain(buildBankAccount(applicant).accountNumber);
    expect(readableJson).not.toContain(applicant.idNumber);
    expect(readableJson).not.toContain(SAMPLE_JPEG_BASE64);
  });

  test('its page token no longer gives the photos', async () => {
    expect(await postToKycPage(applicant.pageUrl)).toEqual({ problem: 'Expired' });
  });

  test('its name cannot be changed', async () => {
    await expect(applicant.call('saveProfile', buildProfile('Người Khác'))).rejects.toMatchObject({
      code: 'ApplicationSubmitted',
    });
  });

  test('submitting again adds no bank link', async () => {
    await applicant.call('submitApplication', buildBankAccount(applicant, '222333444'));

    expect(await listBankLinks(getContext().db, applicant.id)).toHaveLength(1);
  });

  test('its ID number is refused to another applicant', async () => {
    expect(await submitIdDetails(await createApplicantWithPhotos(), applicant.idNumber)).toEqual({
      problem: 'IdNumberInUse',
    });
  });

  test('operations reads its documents, and the reading is audited', async () => {
    const documents = await staff.call('getKycDocuments', { userId: applicant.id });

    expect(documents).toEqual({
      idNumber: applicant.idNumber,
      birthDate: '1990-03-25',
      photos: PHOTOS,
    });
    expect(await listAuditEntries(applicant)).toMatchObject([
      { actorId: staff.id, action: 'getKycDocuments' },
    ]);
  });

  test.each(['getKycDocuments', 'approveKyc', 'rejectKyc'])(
    '%s is refused to its owner and to staff outside operations',
    async name => {
      const request = { ...getDecisionRequest(applicant), reason: 'Blurred' };
      const analyst = await createTestUser({ roles: ['analyst', 'admin'] });

      await expect(applicant.call(name, request)).rejects.toMatchObject({ code: 'Forbidden' });
      await expect(analyst.call(name, request)).rejects.toMatchObject({ code: 'Forbidden' });
    },
  );

  test('a removed role stops working with the same token', async () => {
    const formerStaff = await createTestUser({ roles: ['operations'] });
    await getStaff(getContext().db).doc(formerStaff.id).update({ roles: [] });

    await expect(
      formerStaff.call('getKycDocuments', { userId: applicant.id }),
    ).rejects.toMatchObject({ code: 'Forbidden' });
  });
});

describe('review', () => {
  test('approval makes the applicant Active, with an audit entry', async () => {
    const applicant = await createPendingApplicant();

    await staff.call('approveKyc', getDecisionRequest(applicant));

    expect((await readUser(applicant)).kycState).toBe('Active');
    expect(await listAuditEntries(applicant)).toMatchObject([
      { actorId: staff.id, before: { kycState: 'Pending' }, after: { kycState: 'Active' } },
    ]);
  });

  test('staff cannot approve their own application', async () => {
    const applicant = await createPendingApplicant({ roles: ['operations'] });

    await expect(applicant.call('approveKyc', getDecisionRequest(applicant))).rejects.toMatchObject(
      {
        code: 'SelfApproval',
      },
    );
  });

  test('rejection records the reason for the client and in the audit log', async () => {
    const applicant = await createPendingApplicant();

    await staff.call('rejectKyc', { ...getDecisionRequest(applicant), reason: 'Blurred' });

    expect(await readUser(applicant)).toMatchObject({
      kycState: 'Rejected',
      application: { rejectionReason: 'Blurred' },
    });
    expect(await listAuditEntries(applicant)).toMatchObject([{ after: { reason: 'Blurred' } }]);
  });

  test('a decision on a rejected submission does not approve its resubmission', async () => {
    const applicant = await createPendingApplicant();
    const staleRequest = getDecisionRequest(applicant);
    await staff.call('rejectKyc', { ...staleRequest, reason: 'Blurred' });
    await completeApplication(await completePhotoSteps(applicant), applicant.idNumber);

    await expect(staff.call('approveKyc', staleRequest)).rejects.toMatchObject({
      code: 'AlreadyHandled',
    });
  });
});

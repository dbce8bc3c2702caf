import { EMPTY_APPLICATION, type EpochMs, Refusal, type User } from '@phusa/core';
import { updateUser } from '../auth/updateUser';
import { deleteBankLinks } from '../bankLinks/bankAccounts';
import type { Handler } from '../functions/types';
import { auditViewing, writeAuditEntry } from '../staff/audit';
import { getUsers } from '../store/collections';
import { readIdDetails, readPhotos, releaseIdNumber } from './documents';

/** Returns the documents of a Pending application. Viewing is audited. */
export const getKycDocuments: Handler<'getKycDocuments'> = async (context, staff, { userId }) => {
  const { db } = context;
  if ((await getUsers(db).doc(userId).get()).data()?.kycState !== 'Pending') {
    throw new Refusal('NotFound');
  }
  const [details, photos] = await Promise.all([readIdDetails(db, userId), readPhotos(db, userId)]);
  await auditViewing(context, {
    actorId: staff.id,
    action: 'getKycDocuments',
    target: `users/${userId}`,
  });
  return { ...details, photos };
};

export const approveKyc: Handler<'approveKyc'> = async (context, staff, request) => {
  await updateUser(context.db, request.userId, async (applicant, batch) => {
    assertReviewable(staff, applicant, request.submittedAt);
    writeAuditEntry(context, batch, {
      actorId: staff.id,
      action: 'approveKyc',
      target: `users/${applicant.id}`,
      before: { kycState: applicant.kycState },
      after: { kycState: 'Active' },
    });
    return { kycState: 'Active' };
  });
};

/** Restarts onboarding, and frees the ID number in case the applicant was not its holder. */
export const rejectKyc: Handler<'rejectKyc'> = async (context, staff, request) => {
  const { db } = context;
  const { reason } = request;
  await updateUser(db, request.userId, async (applicant, batch) => {
    assertReviewable(staff, applicant, request.submittedAt);
    await releaseIdNumber(db, batch, applicant.id);
    await deleteBankLinks(db, batch, applicant.id);
    writeAuditEntry(context, batch, {
      actorId: staff.id,
      action: 'rejectKyc',
      target: `users/${applicant.id}`,
      before: { kycState: applicant.kycState },
      after: { kycState: 'Rejected', reason },
    });
    return { kycState: 'Rejected', application: { ...EMPTY_APPLICATION, rejectionReason: reason } };
  });
};

function assertReviewable(staff: User, applicant: User, submittedAt: EpochMs): void {
  if (staff.id === applicant.id) {
    throw new Refusal('SelfApproval');
  }
  if (applicant.kycState !== 'Pending' || applicant.application.submittedAt !== submittedAt) {
    throw new Refusal('AlreadyHandled');
  }
}

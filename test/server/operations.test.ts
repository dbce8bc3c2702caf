import { POSITION_PAGE_SIZE } from '@phusa/backend/staff/listContractExposures';
import { getIncidents, getPositions } from '@phusa/backend/store/collections';
import { readRiskSettings } from '@phusa/backend/store/settings';
import { beforeEach, expect, test } from 'vitest';
import { createSampleUser } from '../../dev/accounts/createSampleUser';
import { createIsolatedStaff, listAuditEntries, listOutcomes } from '../support/staff';
import { createInProcessClient, createPhoneNumber } from '../support/users';

const THRESHOLDS = { warningPct: 110, liquidationPct: 40, expected: null };

let staff;

beforeEach(async () => {
  staff = await createIsolatedStaff(['operations']);
});

test('thresholds are stored as ratios and audited', async () => {
  const expected = { warningRatio: 1.1, liquidationRatio: 0.4 };

  await staff.call('saveRiskSettings', THRESHOLDS);

  expect(await readRiskSettings(staff.db)).toEqual(expected);
  expect(await listAuditEntries(staff.db, 'saveRiskSettings')).toMatchObject([{ after: expected }]);
});

test('the liquidation level must be below the warning level', async () => {
  await expect(
    staff.call('saveRiskSettings', { ...THRESHOLDS, warningPct: 40 }),
  ).rejects.toMatchObject({
    code: 'InvalidRequest',
    details: { field: 'liquidationPct' },
  });
});

test('a stale edit of the thresholds is refused', async () => {
  await staff.call('saveRiskSettings', THRESHOLDS);
  const edit = { ...THRESHOLDS, expected: await readRiskSettings(staff.db) };
  await staff.call('saveRiskSettings', { ...edit, warningPct: 120 });

  await expect(staff.call('saveRiskSettings', edit)).rejects.toMatchObject({ code: 'StaleEdit' });
});

test('clients are told to deposit to the saved designated bank', async () => {
  const client = await createSampleUser(staff.context, { phone: createPhoneNumber() });

  await staff.call('saveTransferSettings', {
    bankCode: '970436',
    accountNumber: '0011 000 123',
    holderName: 'Công ty Phù Sa',
    newBankLinkWaitHours: 24,
    expected: null,
  });

  expect(await createInProcessClient(staff.context, client)('getDepositInfo', {})).toMatchObject({
    bankCode: '970436',
    accountNumber: '0011000123',
    holderName: 'CONG TY PHU SA',
  });
});

test('of two people who resolve one incident at once, one succeeds', async () => {
  const colleague = await createIsolatedStaff(['operations'], staff.context);
  const { id } = await getIncidents(staff.db).add({ isResolved: false });

  const calls = [staff, colleague].map(({ call }) =>
    call('resolveIncident', { id, note: 'Checked' }),
  );

  expect(await listOutcomes(calls)).toEqual(['AlreadyHandled', 'Succeeded']);
  expect(await listAuditEntries(staff.db, 'resolveIncident')).toMatchObject([
    { after: { note: 'Checked' } },
  ]);
});

test('exposure sums the long and short lots of each held contract', async () => {
  const positions = [
    ['KCEH27', 3],
    ['KCEH27', 2],
    ['KCEH27', -4],
    ['ZCEH27', -1],
  ];
  await Promise.all(
    positions.map(([symbol, netQty]) => getPositions(staff.db).add({ symbol, netQty })),
  );

  expect(await staff.call('listContractExposures', {})).toEqual([
    { symbol: 'KCEH27', longQty: 5, shortQty: 4, accountCount: 3 },
    { symbol: 'ZCEH27', longQty: 0, shortQty: 1, accountCount: 1 },
  ]);
});

test('exposure counts every position of a contract that spans pages', async () => {
  const positions = [
    ['CCEH27', 1],
    ...Array(POSITION_PAGE_SIZE).fill(['KCEH27', 2]),
    ['KCEH27', -4],
    ['ZCEH27', -1],
  ];
  await Promise.all(
    positions.map(([symbol, netQty]) => getPositions(staff.db).add({ symbol, netQty })),
  );

  expect(await staff.call('listContractExposures', {})).toEqual([
    { symbol: 'CCEH27', longQty: 1, shortQty: 0, accountCount: 1 },
    {
      symbol: 'KCEH27',
      longQty: 2 * POSITION_PAGE_SIZE,
      shortQty: 4,
      accountCount: POSITION_PAGE_SIZE + 1,
    },
    { symbol: 'ZCEH27', longQty: 0, shortQty: 1, accountCount: 1 },
  ]);
});

import { getContracts, getOrders, getPositions } from '@phusa/backend/store/collections';
import { getListingTerms, MAX_CONTRACT_CHANGES } from '@phusa/core';
import { beforeEach, describe, expect, test } from 'vitest';
import { buildContract } from '../../core/test/builders';
import { createIsolatedStaff, listAuditEntries } from '../support/staff';

const RATE = { vndPerUnit: 25_000, date: '2020-01-02' };
const CONTRACT = buildContract({ exchangeRate: RATE });
const TERMS = getListingTerms(CONTRACT);
const { symbol } = CONTRACT;

let staff;

function setRate(overrides) {
  const request = { currency: 'USD', ...RATE, expected: RATE, isLargeChangeConfirmed: false };
  return staff.call('setExchangeRate', { ...request, ...overrides });
}

function editContract(overrides) {
  return staff.call('saveContracts', {
    changes: [{ expected: TERMS, terms: { ...TERMS, ...overrides } }],
  });
}

function listContracts(termsList) {
  return staff.call('saveContracts', {
    changes: termsList.map(terms => ({ expected: null, terms })),
  });
}

function setStatus(expectedStatus, status) {
  return staff.call('setContractStatus', { symbol, expectedStatus, status });
}

async function haltAndClose() {
  await setStatus('Open', 'Halted');
  await setStatus('Halted', 'Closed');
}

async function readContract(contractSymbol = symbol) {
  return (await getContracts(staff.db).doc(contractSymbol).get()).data();
}

beforeEach(async () => {
  staff = await createIsolatedStaff(['operations']);
  await setRate({ expected: null });
  await listContracts([TERMS]);
});

describe('saveContracts', () => {
  test('lists a contract as Open, with its delivery month and VND figures derived', async () => {
    expect(await readContract()).toEqual(CONTRACT);
  });

  test('saves an import of the largest size', async () => {
    const termsList = Array.from({ length: MAX_CONTRACT_CHANGES }, (_, index) => ({
      ...TERMS,
      productCode: `P${index}`,
      symbol: `P${index}3M`,
    }));

    await listContracts(termsList);

    expect((await getContracts(staff.db).count().get()).data().count).toBe(
      MAX_CONTRACT_CHANGES + 1,
    );
  });

  test('saves nothing when one contract is refused', async () => {
    const saving = listContracts([
      { ...TERMS, symbol: 'TESTH99' },
      { ...TERMS, symbol: 'TESTK99', currency: 'JPY' },
    ]);

    await expect(saving).rejects.toMatchObject({ code: 'MissingExchangeRate' });
    expect(await readContract('TESTH99')).toBeUndefined();
  });

  test('an edit derives the VND figures again and keeps a halt', async () => {
    await setStatus('Open', 'Halted');

    await editContract({ initialMargin: 200 });

    expect(await readContract()).toMatchObject({ initialMarginVnd: 5_000_000, status: 'Halted' });
  });

  test('an edit is audited with the terms before and after', async () => {
    await editContract({ feePerLotVnd: 1000 });

    expect(await listAuditEntries(staff.db, 'saveContracts')).toContainEqual(
      expect.objectContaining({
        actorId: staff.id,
        before: TERMS,
        after: { ...TERMS, feePerLotVnd: 1000 },
      }),
    );
  });

  test('a stale edit does not overwrite a newer one', async () => {
    await editContract({ feePerLotVnd: 1000 });

    await expect(editContract({ name: 'Renamed' })).rejects.toMatchObject({ code: 'StaleEdit' });
    expect(await readContract()).toEqual({ ...CONTRACT, feePerLotVnd: 1000 });
  });

  test('a new contract does not replace a listed one of the same symbol', async () => {
    await expect(listContracts([TERMS])).rejects.toMatchObject({ code: 'AlreadyExists' });
  });

  test.each([
    [{ tickSize: 0.1 }, 'ImmutableTerm'],
    [{ quoteScale: 1e-9 }, 'FigureOutOfRange'],
    [{ maintenanceMargin: 161 }, 'InvalidRequest'],
  ])('refuses the edit %j as %s', async (overrides, code) => {
    await expect(editContract(overrides)).rejects.toMatchObject({ code });
  });

  test.each([
    [{ contractSize: 80 }, 'ContractInUse'],
    [{ initialMargin: 400, maintenanceMargin: 241 }, 'MarginMoreThanDoubled'],
    [{ longCloseBy: Date.UTC(2020, 0) }, 'CloseByInPast'],
  ])('refuses the edit %j as %s only while there is a position', async (overrides, code) => {
    const positionRef = await getPositions(staff.db).add({ symbol, netQty: 1 });
    await expect(editContract(overrides)).rejects.toMatchObject({ code });

    await positionRef.delete();
    await editContract(overrides);

    expect(await readContract()).toMatchObject(overrides);
  });

  test('the maintenance margin can double under a position', async () => {
    await getPositions(staff.db).add({ symbol, netQty: 1 });

    await editContract({ initialMargin: 400, maintenanceMargin: 240 });

    expect((await readContract()).maintenanceMarginVnd).toBe(6_000_000);
  });
});

describe('setContractStatus', () => {
  test('an Open contract cannot be Closed without a halt', async () => {
    await expect(setStatus('Open', 'Closed')).rejects.toMatchObject({ code: 'InvalidRequest' });
  });

  test.each([
    ['a position', getPositions, { symbol, netQty: -1 }],
    ['an open order', getOrders, { symbol, status: 'Pending' }],
  ])('a contract with %s cannot be Closed', async (_name, getCollection, record) => {
    await getCollection(staff.db).add(record);

    await expect(haltAndClose()).rejects.toMatchObject({ code: 'ContractInUse' });
  });

  test('a contract whose orders have all ended can be Closed', async () => {
    await getOrders(staff.db).add({ symbol, status: 'Cancelled' });

    await haltAndClose();

    expect((await readContract()).status).toBe('Closed');
  });

  test('a decision based on an older status is refused', async () => {
    await haltAndClose();

    await expect(setStatus('Open', 'Halted')).rejects.toMatchObject({ code: 'AlreadyHandled' });
  });

  test('a reopened contract takes the rate that was set while it was Closed', async () => {
    await haltAndClose();
    await setRate({ vndPerUnit: 26_000 });

    await setStatus('Closed', 'Open');

    expect(await readContract()).toMatchObject({ status: 'Open', tickValueVnd: 104_000 });
  });
});

describe('setExchangeRate', () => {
  test('derives the VND figures of a contract in that currency again', async () => {
    await setRate({ vndPerUnit: 26_000, date: '2020-01-03' });

    expect(await readContract()).toMatchObject({
      exchangeRate: { vndPerUnit: 26_000, date: '2020-01-03' },
      tickValueVnd: 104_000,
      initialMarginVnd: 4_160_000,
      maintenanceMarginVnd: 3_120_000,
    });
  });

  test('leaves a contract in another currency alone', async () => {
    await setRate({ currency: 'JPY', vndPerUnit: 187, expected: null });

    expect(await readContract()).toEqual(CONTRACT);
  });

  test.each([
    [{ vndPerUnit: 250_000 }, 'InvalidRequest'],
    [{ date: '2020-01-01' }, 'InvalidRequest'],
    [{ date: '2999-01-01' }, 'FutureRateDate'],
    [{ expected: { ...RATE, vndPerUnit: 24_900 } }, 'StaleEdit'],
  ])('refuses %j as %s', async (overrides, code) => {
    await expect(setRate(overrides)).rejects.toMatchObject({ code });
  });

  test('accepts a large change once it is confirmed', async () => {
    await setRate({ vndPerUnit: 30_000, isLargeChangeConfirmed: true });

    expect((await readContract()).tickValueVnd).toBe(120_000);
  });
});

import { getContracts } from '@phusa/backend/store/collections';
import { beforeAll, describe, expect, test } from 'vitest';
import { seedContracts } from '../../dev/seed/seedContracts';
import { createIsolatedContext } from '../support/stack';

describe('a start three months after the first', () => {
  const context = createIsolatedContext();
  const seedAt = date => seedContracts({ ...context, clock: { now: () => Date.parse(date) } });
  const readContract = async symbol => (await getContracts(context.db).doc(symbol).get()).data();

  beforeAll(async () => {
    await seedAt('2027-01-08');
    await getContracts(context.db).doc('KCEK27').update({ feePerLotVnd: 1000 });
    await seedAt('2027-04-08');
  });

  test('adds the months that have come up', async () => {
    expect(await readContract('KCEN27')).toMatchObject({ deliveryMonth: '2027-07' });
  });

  test('keeps a change to a stored contract', async () => {
    expect(await readContract('KCEK27')).toMatchObject({ feePerLotVnd: 1000 });
  });

  test('extends a rolling contract', async () => {
    expect(await readContract('LDKZ3M')).toMatchObject({ expiry: '2027-07-07' });
  });
});

import { getContracts } from '@phusa/backend/store/collections';
import { listSampleContracts } from '../catalogue/sampleContracts';
import { MINIMUM_LIFETIME_MS } from '../catalogue/sampleDates';
import type { Seed } from './seedDatabase';

/** Adds the months that have come up, and extends the rolling contracts that are running out. */
export const seedContracts: Seed = async ({ db, clock }) => {
  const now = clock.now();
  const { docs } = await getContracts(db).get();
  const storedContracts = new Map(docs.map(snapshot => [snapshot.id, snapshot.data()]));
  const batch = db.batch();
  for (const contract of listSampleContracts(now)) {
    const { symbol, deliveryMonth, expiry, longCloseBy, shortCloseBy } = contract;
    const stored = storedContracts.get(symbol);
    if (!stored) {
      batch.create(getContracts(db).doc(symbol), contract);
    } else if (deliveryMonth === null && stored.longCloseBy < now + MINIMUM_LIFETIME_MS) {
      batch.update(getContracts(db).doc(symbol), { expiry, longCloseBy, shortCloseBy });
    }
  }
  await batch.commit();
};

import {
  isLevelReached,
  type MarketSnapshot,
  MINUTE_MS,
  type PriceAlert,
  type Ticks,
} from '@phusa/core';
import { GrpcStatus, type QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { getOrCreate } from '../../common/getOrCreate';
import type { BackendContext } from '../../context';
import { writeInboxItem } from '../../notifications/inbox';
import { getAlerts } from '../../store/collections';
import { hasGrpcStatus } from '../../store/hasGrpcStatus';
import { listenToQuery } from '../../store/listenToQuery';
import { isWriteConflict } from '../../store/retryOnConflict';
import type { BackgroundTasks } from '../backgroundTasks';
import { LevelIndex } from './levelIndex';

export type PriceAlerts = {
  applyTrade: (symbol: string, price: Ticks) => void;
  /** Picks up new alerts that the listener missed. */
  sweep: () => Promise<void>;
  stop: () => void;
};

type AlertSnapshot = QueryDocumentSnapshot<PriceAlert>;

const SWEEP_WINDOW_MS = MINUTE_MS;

/** Follows the stored alerts, and turns each into an inbox item when a trade reaches it. */
export async function startPriceAlerts(
  context: BackendContext,
  market: MarketSnapshot,
  tasks: BackgroundTasks,
): Promise<PriceAlerts> {
  const { db, clock } = context;
  const indexesBySymbol = new Map<string, LevelIndex<AlertSnapshot>>();

  function indexAlert(snapshot: AlertSnapshot): void {
    const { symbol, direction, price } = snapshot.data();
    const index = getOrCreate(indexesBySymbol, symbol, () => new LevelIndex<AlertSnapshot>());
    index.set({ key: snapshot.id, item: snapshot, direction, price });
  }

  function addAlert(snapshot: AlertSnapshot): void {
    const { symbol, direction, price } = snapshot.data();
    const lastPrice = market.quotes.get(symbol)?.last ?? null;
    indexAlert(snapshot);
    if (lastPrice !== null && isLevelReached(direction, price, lastPrice)) {
      applyTrade(symbol, lastPrice);
    }
  }

  function applyTrade(symbol: string, price: Ticks): void {
    for (const snapshot of indexesBySymbol.get(symbol)?.takeReached(price) ?? []) {
      tasks.track('fireAlert', fireAlert(snapshot));
    }
  }

  /** The precondition makes an alert fire once, and not at all after its owner has deleted it. */
  async function fireAlert(snapshot: AlertSnapshot): Promise<void> {
    const { userId, symbol, price } = snapshot.data();
    const batch = db.batch().delete(snapshot.ref, { lastUpdateTime: snapshot.updateTime });
    const createdAt = clock.now();
    writeInboxItem(db, batch, {
      kind: 'PriceAlert',
      userId,
      symbol,
      price,
      isSmsPending: false,
      createdAt,
    });
    try {
      await batch.commit();
    } catch (error) {
      const isDeleted = isWriteConflict(error) || hasGrpcStatus(error, GrpcStatus.NOT_FOUND);
      if (!isDeleted) {
        indexAlert(snapshot);
        throw error;
      }
    }
  }

  const listener = await listenToQuery(context, getAlerts(db), changes => {
    for (const { type, doc } of changes) {
      if (type === 'removed') {
        indexesBySymbol.get(doc.data().symbol)?.delete(doc.id);
      } else {
        addAlert(doc);
      }
    }
  });

  return {
    applyTrade,
    async sweep() {
      listener.restartIfFailed();
      const { docs } = await getAlerts(db)
        .where('createdAt', '>', clock.now() - SWEEP_WINDOW_MS)
        .get();
      docs.forEach(addAlert);
    },
    stop: listener.stop,
  };
}

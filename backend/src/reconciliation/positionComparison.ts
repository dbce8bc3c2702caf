import type { BackendContext } from '../context';
import type { ExchangeClient } from '../exchange/types';
import { getPositions } from '../store/collections';
import { findDisagreements } from './netQuantities';
import { raiseIncident } from './raiseIncident';

/**
 * Returns the function that compares our positions with the exchange's. A fill being booked looks
 * like a disagreement, so only one that is the same in two consecutive calls becomes an incident.
 */
export function createPositionComparison(
  context: BackendContext,
  exchange: Pick<ExchangeClient, 'requestPositions'>,
): () => Promise<void> {
  let previousKeys = new Set<string>();

  return async () => {
    const [exchangePositions, storedPositions] = await Promise.all([
      exchange.requestPositions(),
      getPositions(context.db).get(),
    ]);
    const disagreements = findDisagreements({
      exchangeNetQty: exchangePositions.map(({ accountId, ...rest }) => ({
        userId: accountId,
        ...rest,
      })),
      positionNetQty: storedPositions.docs.map(snapshot => snapshot.data()),
    });
    const confirmed = disagreements.filter(item => previousKeys.has(JSON.stringify(item)));
    previousKeys = new Set(disagreements.map(item => JSON.stringify(item)));
    for (const disagreement of confirmed) {
      await raiseIncident(context, { kind: 'ExchangePositionMismatch', ...disagreement });
    }
  };
}

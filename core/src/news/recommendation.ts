import { Refusal } from '../api/refusal';
import type { Contract } from '../contracts';
import { getSideSign } from '../orders/sides';
import { convertPriceToTicks } from '../prices';
import type { Ticks } from '../units';
import type { Recommendation } from './types';

type PriceField = 'entry' | 'stop' | 'target';

/** Converts decimal prices to ticks. Refuses a stop or target on the wrong side of the entry. */
export function createRecommendation(
  request: Omit<Recommendation, PriceField> & Record<PriceField, number>,
  contract: Pick<Contract, 'tickSize'>,
): Recommendation {
  function convertField(field: PriceField): Ticks {
    const ticks = convertPriceToTicks(request[field], contract.tickSize);
    if (ticks === null) {
      throw new Refusal('OffTick', { field });
    }
    return ticks;
  }
  const [entry, stop, target] = [
    convertField('entry'),
    convertField('stop'),
    convertField('target'),
  ];
  const direction = getSideSign(request.side);
  if ((entry - stop) * direction <= 0) {
    throw new Refusal('WrongSide', { field: 'stop' });
  }
  if ((target - entry) * direction <= 0) {
    throw new Refusal('WrongSide', { field: 'target' });
  }
  return { ...request, entry, stop, target };
}

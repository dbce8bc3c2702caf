import type { StaffRefusalCode } from '../staff/callables';
import type { EpochMs } from '../units';
import { listChangedTerms, type ListingTerms, type TermName } from './terms';

/** These set the value of a tick, so changing one would restate the P/L of open positions. */
const TICK_VALUE_TERMS: TermName[] = ['contractSize', 'currency', 'quoteScale'];

const CLOSE_BY_TERMS = ['longCloseBy', 'shortCloseBy'] as const;

const MAX_MARGIN_FACTOR = 2;

/**
 * Returns why an edit is refused while clients have positions or orders in the contract, or null.
 * A mistyped margin or close-by time would have the gateway close their positions within a second.
 */
export function findHolderRefusal(
  before: ListingTerms,
  after: ListingTerms,
  now: EpochMs,
): StaffRefusalCode | null {
  const changedTerms = listChangedTerms(before, after);
  if (TICK_VALUE_TERMS.some(name => changedTerms.includes(name))) {
    return 'ContractInUse';
  }
  if (after.maintenanceMargin > before.maintenanceMargin * MAX_MARGIN_FACTOR) {
    return 'MarginMoreThanDoubled';
  }
  if (CLOSE_BY_TERMS.some(name => changedTerms.includes(name) && after[name] <= now)) {
    return 'CloseByInPast';
  }
  return null;
}

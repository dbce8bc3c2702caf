const LOSS_PROBABILITY = 0.003;
const DELAY_PROBABILITY = 0.1;
const DUPLICATE_PROBABILITY = 0.1;
const MAX_DELAY_MS = 2000;

/** Makes `venue` delay and repeat reports, and lose order messages in both directions. */
export function injectVenueFaults(venue, random) {
  const counts = { late: 0, duplicated: 0, lost: 0 };
  const fills = [];
  let delayedCount = 0;

  function sendLater(report, countName) {
    counts[countName] += 1;
    delayedCount += 1;
    setTimeout(
      () => {
        delayedCount -= 1;
        venue.orders.send(report);
      },
      random.drawInteger(1, MAX_DELAY_MS),
    );
  }

  venue.sendReport = report => {
    if (report.ExecType === 'F') {
      fills.push(report);
    }
    if (random.drawBoolean(DELAY_PROBABILITY)) {
      sendLater(report, 'late');
    } else {
      venue.orders.send(report);
    }
    if (random.drawBoolean(DUPLICATE_PROBABILITY)) {
      sendLater(report, 'duplicated');
    }
  };

  function dropAtRandom(text, { ClOrdID, PossDupFlag }) {
    const isLost = ClOrdID && !PossDupFlag && random.drawBoolean(LOSS_PROBABILITY);
    counts.lost += isLost ? 1 : 0;
    return isLost ? null : text;
  }
  venue.orders.filterIncoming = dropAtRandom;
  venue.orders.filterOutgoing = dropAtRandom;

  return {
    counts,
    /** The exchange's own record: each fill's ExecutionReport, once. */
    fills,
    hasDelayedReports: () => delayedCount > 0,
  };
}

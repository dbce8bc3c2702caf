import type { ReactElement } from 'react';
import { useUnconfirmedOrders } from '../../store/unconfirmedOrders';
import MarginCallBanner from './MarginCallBanner';
import UnconfirmedOrderNotice from './UnconfirmedOrderNotice';

/** The notices at the top of every segment of the Trade tab. */
export default function TradeNotices(): ReactElement {
  const { entries } = useUnconfirmedOrders();
  return (
    <>
      <MarginCallBanner />
      {entries.map(entry => (
        <UnconfirmedOrderNotice key={entry.id} entry={entry} canStopChecking />
      ))}
    </>
  );
}

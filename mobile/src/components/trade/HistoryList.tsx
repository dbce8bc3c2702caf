import type { ReactElement } from 'react';
import { useOrderHistory } from '../../api/orders';
import EmptySegment from './EmptySegment';
import HistoryRow from './HistoryRow';
import PagedCardList from './PagedCardList';
import TradeNotices from './TradeNotices';

export default function HistoryList(): ReactElement {
  return (
    <PagedCardList
      query={useOrderHistory()}
      renderItem={order => <HistoryRow order={order} />}
      header={<TradeNotices />}
      empty={<EmptySegment segment="history" />}
    />
  );
}

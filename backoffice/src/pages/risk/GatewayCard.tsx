import { type GatewayStatus, MISSING_VALUE } from '@phusa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDocument } from '../../api/listeners';
import { joinLoadables, type Loadable } from '../../api/loadable';
import type { BoardState, LiveMarket } from '../../api/market';
import Card from '../../components/common/Card';
import FactTiles from '../../components/common/FactTiles';
import Loaded from '../../components/common/Loaded';
import Tag from '../../components/common/Tag';
import type { Tone } from '../../components/common/tones';
import { formatDateTime } from '../../utils/vietnamTime';

const BOARD_TONES: Record<BoardState, Tone> = {
  Unknown: 'neutral',
  Live: 'positive',
  Stale: 'negative',
};

export default function GatewayCard({ market }: { market: Loadable<LiveMarket> }): ReactElement {
  const { t } = useTranslation();
  const source = joinLoadables(useDocument<GatewayStatus>('gateway/status'), market);
  return (
    <Card title={t('risk.gateway')}>
      <Loaded source={source}>
        {([status, liveMarket]) => <GatewayFacts status={status} market={liveMarket} />}
      </Loaded>
    </Card>
  );
}

function GatewayFacts({
  status,
  market,
}: {
  status: GatewayStatus | null;
  market: LiveMarket;
}): ReactElement {
  const { t } = useTranslation();
  const { boardState, quotes } = market;
  // What a gateway last wrote says nothing once its heartbeat has stopped.
  const isLive = boardState === 'Live';
  const openQuotes = [...quotes.values()].filter(quote => quote.isSessionOpen);
  const freshCount = openQuotes.filter(quote => quote.isFeedFresh).length;
  const connection = status?.isExchangeConnected ? (
    <Tag tone="positive">{t('risk.connected')}</Tag>
  ) : (
    <Tag tone="negative">{t('risk.disconnected')}</Tag>
  );
  return (
    <FactTiles
      facts={[
        [
          t('risk.heartbeat'),
          <Tag tone={BOARD_TONES[boardState]}>{t(`risk.boardStates.${boardState}`)}</Tag>,
        ],
        [t('risk.exchangeConnection'), isLive ? connection : MISSING_VALUE],
        [t('risk.freshFeeds'), isLive ? `${freshCount} / ${openQuotes.length}` : MISSING_VALUE],
        [t('risk.startedAt'), formatDateTime(status?.startedAt ?? null)],
      ]}
    />
  );
}

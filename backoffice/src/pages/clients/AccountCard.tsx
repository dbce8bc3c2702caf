import {
  type Account,
  formatNumber,
  getMarkPrice,
  getUnrealisedPnl,
  type MarketSnapshot,
} from '@phusa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDocument } from '../../api/listeners';
import { joinLoadables } from '../../api/loadable';
import { useLiveMarket } from '../../api/market';
import Card from '../../components/common/Card';
import FactTiles from '../../components/common/FactTiles';
import Loaded from '../../components/common/Loaded';
import Table from '../../components/common/Table';
import MarginRatio from '../../components/values/MarginRatio';
import Money from '../../components/values/Money';
import Price from '../../components/values/Price';
import StalePricesNotice from '../../components/values/StalePricesNotice';
import { useLocale } from '../../i18n';
import { findLiveValuation } from '../../utils/liveValuation';

type Props = { userId: string; statusTag: ReactElement };

type LiveAccountProps = { account: Account; market: MarketSnapshot };

export default function AccountCard({ userId, statusTag }: Props): ReactElement {
  const { t } = useTranslation();
  const source = joinLoadables(useDocument<Account>(`accounts/${userId}`), useLiveMarket());
  return (
    <Card title={t('clients.account')} actions={statusTag}>
      <Loaded source={source}>
        {([account, market]) =>
          account ? (
            <>
              <StalePricesNotice market={market} />
              <Figures account={account} market={market} />
              <Positions account={account} market={market} />
            </>
          ) : null
        }
      </Loaded>
    </Card>
  );
}

function Figures({ account, market }: LiveAccountProps): ReactElement {
  const { t } = useTranslation();
  const valuation = findLiveValuation(account, market);
  return (
    <FactTiles
      facts={[
        [t('figures.equityVnd'), <Money amountVnd={valuation?.equityVnd} />],
        [t('figures.balanceVnd'), <Money amountVnd={account.balanceVnd} />],
        [t('figures.usedMarginVnd'), <Money amountVnd={valuation?.usedMarginVnd} />],
        [t('figures.freeMarginVnd'), <Money amountVnd={valuation?.freeMarginVnd} />],
        [t('figures.marginRatio'), <MarginRatio ratio={valuation?.marginRatio} />],
      ]}
    />
  );
}

function Positions({ account, market }: LiveAccountProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const positions = Object.entries(account.exposures)
    .filter(([, { netQty }]) => netQty !== 0)
    .sort(([first], [second]) => first.localeCompare(second))
    .map(([symbol, exposure]) => {
      const contract = market.contracts.get(symbol);
      const mark = getMarkPrice(market.quotes.get(symbol));
      const pnlVnd = contract && mark !== null ? getUnrealisedPnl(exposure, mark, contract) : null;
      return { ...exposure, symbol, mark, pnlVnd };
    });

  if (positions.length === 0) {
    return <p className="text-secondary">{t('risk.noPositions')}</p>;
  }
  return (
    <Table
      label={t('clients.positions')}
      rows={positions}
      getKey={position => position.symbol}
      columns={[
        { header: t('clients.positions'), render: ({ symbol }) => <b>{symbol}</b> },
        {
          header: t('figures.netQty'),
          isNumeric: true,
          render: ({ netQty }) => formatNumber(netQty, locale, { isSigned: true }),
        },
        {
          header: t('figures.avgPrice'),
          isNumeric: true,
          render: ({ symbol, avgPrice }) => <Price symbol={symbol} ticks={avgPrice} />,
        },
        {
          header: t('figures.mark'),
          isNumeric: true,
          render: ({ symbol, mark }) => <Price symbol={symbol} ticks={mark} />,
        },
        {
          header: t('figures.unrealisedPnl'),
          isNumeric: true,
          render: ({ pnlVnd }) => <Money amountVnd={pnlVnd} isSigned />,
        },
      ]}
    />
  );
}

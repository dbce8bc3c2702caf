import { DEFAULT_RISK_SETTINGS, type MarketSnapshot, type RiskSettings } from '@phusa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MONITORED_ACCOUNT_COUNT, useMonitoredAccounts } from '../../api/clients';
import { useDocument } from '../../api/listeners';
import { joinLoadables, type Loadable, mapLoadable } from '../../api/loadable';
import { useLocalPages } from '../../api/paging';
import Card from '../../components/common/Card';
import PagedTable from '../../components/common/PagedTable';
import Tag from '../../components/common/Tag';
import ClientLink from '../../components/values/ClientLink';
import MarginRatio from '../../components/values/MarginRatio';
import Money from '../../components/values/Money';
import { rankAccounts, type ValuedAccount } from '../../utils/liveValuation';

const FIGURES = ['equityVnd', 'maintenanceMarginVnd', 'freeMarginVnd'] as const;

export default function AccountsCard({
  market,
}: {
  market: Loadable<MarketSnapshot>;
}): ReactElement {
  const { t } = useTranslation();
  const levels = useDocument<RiskSettings>('settings/risk');
  const source = joinLoadables(useMonitoredAccounts(), market);
  const list = useLocalPages(mapLoadable(source, values => rankAccounts(...values)));
  return (
    <Card
      title={t('risk.accounts')}
      description={t('risk.accountsHint', { limit: MONITORED_ACCOUNT_COUNT })}
    >
      <PagedTable
        label={t('risk.accounts')}
        list={list}
        getKey={({ account }) => account.userId}
        emptyTitle={t('risk.noPositions')}
        emptyHint={t('risk.noAccountsHint')}
        columns={[
          {
            header: t('common.client'),
            render: ({ account }) => <ClientLink userId={account.userId} />,
          },
          {
            header: t('common.status'),
            render: ({ valuation }) => (
              <RiskTag
                ratio={valuation?.marginRatio ?? null}
                levels={levels.data ?? DEFAULT_RISK_SETTINGS}
              />
            ),
          },
          {
            header: t('figures.marginRatio'),
            isNumeric: true,
            render: ({ valuation }) => <MarginRatio ratio={valuation?.marginRatio} />,
          },
          ...FIGURES.map(figure => ({
            header: t(`figures.${figure}`),
            isNumeric: true,
            render: ({ valuation }: ValuedAccount) => <Money amountVnd={valuation?.[figure]} />,
          })),
        ]}
      />
    </Card>
  );
}

function RiskTag({
  ratio,
  levels,
}: {
  ratio: number | null;
  levels: RiskSettings;
}): ReactElement | null {
  const { t } = useTranslation();
  if (ratio === null) {
    return null;
  }
  if (ratio < levels.liquidationRatio) {
    return <Tag tone="negative">{t('risk.liquidation')}</Tag>;
  }
  return ratio < levels.warningRatio ? (
    <Tag tone="caution">{t('risk.marginCall')}</Tag>
  ) : (
    <Tag>{t('risk.normal')}</Tag>
  );
}

import type { Statement, StatementPeriod } from '@phusa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters';
import { getSignTone } from '../../theme';
import AppText from '../common/AppText';
import Card from '../common/Card';
import FactRow from '../common/FactRow';
import CommodityTotals from './CommodityTotals';
import DailyPnlCard from './DailyPnlCard';

type Props = { statement: Statement; period: StatementPeriod };

const TOTAL_KINDS = ['Deposit', 'Withdrawal', 'RealisedPnl', 'Fee'] as const;

/** Everything above the lines: the summary, the plot and the totals by commodity. */
export default function StatementOverview({ statement, period }: Props): ReactElement {
  const { t } = useTranslation('statement');
  const { formatVnd, formatNumber } = useFormatters();
  const { totals, days, commodities, lineCount } = statement;
  return (
    <>
      <Card title={t('summary')}>
        <FactRow
          label={t('openingBalance')}
          value={formatVnd(statement.openingBalanceVnd)}
          testID="statement-opening"
        />
        {TOTAL_KINDS.map(kind => (
          <FactRow
            key={kind}
            label={t(`totals.${kind}`)}
            value={formatVnd(totals[kind], { isSigned: true })}
            tone={kind === 'RealisedPnl' ? getSignTone(totals[kind]) : 'main'}
            testID={`statement-${kind}`}
          />
        ))}
        <FactRow
          label={t('closingBalance')}
          value={formatVnd(statement.closingBalanceVnd)}
          tone={statement.closingBalanceVnd < 0 ? 'down' : 'gold'}
          testID="statement-closing"
        />
      </Card>
      {days.some(day => day.RealisedPnl !== 0) ? (
        <DailyPnlCard days={days} period={period} />
      ) : null}
      {commodities.length > 0 ? <CommodityTotals commodities={commodities} /> : null}
      <AppText role="heading" variant="section">
        {t('lines', { lineCount: formatNumber(lineCount) })}
      </AppText>
    </>
  );
}

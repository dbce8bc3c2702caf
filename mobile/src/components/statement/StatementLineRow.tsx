import { getStatementLineKind, type StatementLine } from '@phusa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters';
import { getSignTone, type Tone } from '../../theme';
import AppText from '../common/AppText';
import MoneyRow from '../transfers/MoneyRow';
import { formatVietnamTime } from './statementDates';

type Props = { line: StatementLine; onPress: (line: StatementLine) => void };

export default function StatementLineRow({ line, onPress }: Props): ReactElement {
  const { t } = useTranslation('statement');
  const formatters = useFormatters();
  const kind = getStatementLineKind(line);
  return (
    <MoneyRow
      kind={kind}
      title={[t(`kinds.${kind}`), line.symbol].filter(Boolean).join(' · ')}
      subtitle={formatVietnamTime(line.createdAt, formatters)}
      amount={formatters.formatVnd(line.amountVnd, { isSigned: true })}
      tone={getLineTone(line)}
      detail={
        <AppText variant="caption" tone="secondary" align="right">
          {t('runningBalance', { balanceVnd: line.balanceVnd })}
        </AppText>
      }
      onPress={() => onPress(line)}
    />
  );
}

/** Red means a loss, so a fee or a withdrawal keeps the plain tone. */
export function getLineTone({ kind, amountVnd }: StatementLine): Tone {
  return kind === 'RealisedPnl' || amountVnd > 0 ? getSignTone(amountVnd) : 'main';
}

import { getStatementLineKind, type StatementFill, type StatementLine } from '@phusa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import FactRow from '../common/FactRow';
import Sheet from '../common/Sheet';
import AmountSummary from '../transfers/AmountSummary';
import { STATUS_TONES } from '../transfers/transferDisplay';
import TransferFacts from '../transfers/TransferFacts';
import { formatVietnamTime } from './statementDates';
import { getLineTone } from './StatementLineRow';

type Props = { line: StatementLine; onClose: () => void };

/** Traces a line to the fill or the transfer behind it. */
export default function StatementLineSheet({ line, onClose }: Props): ReactElement {
  const { t } = useTranslation(['statement', 'transfers']);
  const formatters = useFormatters();
  const { fill, transfer } = line;
  return (
    <Sheet title={t(`kinds.${getStatementLineKind(line)}`)} onClose={onClose}>
      <AmountSummary
        amount={formatters.formatVnd(line.amountVnd, { isSigned: true })}
        tone={getLineTone(line)}
        caption={formatVietnamTime(line.createdAt, formatters)}
      />
      <View>
        {fill ? <FillFacts fill={fill} /> : null}
        {transfer ? (
          <>
            <FactRow
              label={t('facts.status')}
              value={t(`transfers:statuses.${transfer.status}`)}
              tone={STATUS_TONES[transfer.status]}
            />
            <TransferFacts transfer={transfer} />
          </>
        ) : null}
        <FactRow label={t('facts.balanceAfter')} value={formatters.formatVnd(line.balanceVnd)} />
      </View>
    </Sheet>
  );
}

function FillFacts({ fill }: { fill: StatementFill }): ReactElement {
  const { t } = useTranslation(['statement', 'common']);
  const { formatPrice, formatProductName, formatVnd } = useFormatters();
  return (
    <>
      <FactRow label={t('facts.contract')} value={`${formatProductName(fill)} · ${fill.symbol}`} />
      <FactRow
        label={t('facts.fill')}
        value={`${t(`common:sides.${fill.side}`)} ${t('common:lots', { count: fill.qty })}`}
        tone={fill.side === 'Buy' ? 'up' : 'down'}
      />
      <FactRow label={t('facts.price')} value={formatPrice(fill.price, fill.tickSize)} />
      <FactRow label={t('facts.tickValue')} value={formatVnd(fill.tickValueVnd)} />
      <FactRow label={t('facts.orderId')} value={fill.orderId} />
      <FactRow label={t('facts.executionId')} value={fill.executionId} />
    </>
  );
}

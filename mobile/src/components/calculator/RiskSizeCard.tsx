import { MAX_ORDER_QTY, type RiskSize } from '@phusa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters';
import AppText from '../common/AppText';
import Card from '../common/Card';
import FactRow from '../common/FactRow';
import Notice from '../common/Notice';

type Props = { riskSize: RiskSize | null };

export default function RiskSizeCard({ riskSize }: Props): ReactElement {
  const { t } = useTranslation('calculator', { keyPrefix: 'risk' });
  const { formatNumber, formatVnd } = useFormatters();
  if (riskSize?.qty === 0) {
    return (
      <Notice tone="caution" message={t('tooSmall', { lossPerLotVnd: riskSize.lossPerLotVnd })} />
    );
  }
  return (
    <Card title={t('title')} gap="xs">
      <FactRow
        term="lot"
        label={t('qty')}
        value={formatNumber(riskSize && riskSize.qty)}
        tone="gold"
        testID="sized-qty"
      />
      <FactRow label={t('lossPerLot')} value={formatVnd(riskSize && riskSize.lossPerLotVnd)} />
      <FactRow
        label={t('totalLoss')}
        value={formatVnd(riskSize && riskSize.qty * riskSize.lossPerLotVnd)}
        testID="sized-loss"
      />
      <AppText variant="caption" tone="faint">
        {riskSize?.qty === MAX_ORDER_QTY ? `${t('capped', { maxQty: MAX_ORDER_QTY })} ` : null}
        {t('gapWarning')}
      </AppText>
    </Card>
  );
}

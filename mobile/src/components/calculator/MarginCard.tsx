import type { MarginEstimate } from '@phusa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters';
import Card from '../common/Card';
import FactRow from '../common/FactRow';

type Props = { estimate: MarginEstimate | null; currency: string };

export default function MarginCard({ estimate, currency }: Props): ReactElement {
  const { t } = useTranslation('calculator', { keyPrefix: 'estimate' });
  const { formatNumber, formatVnd } = useFormatters();
  return (
    <Card title={t('marginTitle')}>
      <FactRow
        label={t('initialMargin')}
        term="margin"
        value={formatVnd(estimate && estimate.initialMarginVnd)}
        tone="gold"
        testID="initial-margin"
      />
      <FactRow
        label={t('maintenanceMargin')}
        term="maintenanceMargin"
        value={formatVnd(estimate && estimate.maintenanceMarginVnd)}
        testID="maintenance-margin"
      />
      <FactRow
        label={t('notional')}
        term="notional"
        value={formatVnd(estimate && estimate.notionalVnd)}
        testID="notional"
      />
      <FactRow
        label={t('notionalInCurrency', { currency })}
        value={formatNumber(estimate && estimate.notional)}
      />
      <FactRow label={t('fees')} value={formatVnd(estimate && estimate.roundTripFeeVnd)} />
    </Card>
  );
}

import {
  type Contract,
  type MarginEstimate,
  MISSING_VALUE,
  type PlannedPosition,
} from '@phusa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import AppText from '../common/AppText';
import Card from '../common/Card';
import ChipGroup from '../common/ChipGroup';
import FactRow from '../common/FactRow';

type Leverage = PlannedPosition['leverage'];

type Props = {
  contract: Contract;
  estimate: MarginEstimate | null;
  leverage: Leverage;
  onChangeLeverage: (leverage: Leverage) => void;
};

const LEVERAGE_LEVELS = [1, 2, 5];

/** Shows how more capital behind the position moves the margin call away. */
export default function LeverageCard({
  contract: { tickSize },
  estimate,
  leverage,
  onChangeLeverage,
}: Props): ReactElement {
  const { t } = useTranslation('calculator', { keyPrefix: 'estimate' });
  const { formatNumber, formatPercent, formatPrice, formatVnd } = useFormatters();
  const maxLeverage = estimate ? estimate.notionalVnd / estimate.initialMarginVnd : Infinity;
  const isAboveMax = (level: Leverage): boolean => level !== 'Max' && level > maxLeverage;
  const marginCall = estimate && estimate.marginCall;

  function formatMove(): string {
    if (!marginCall) {
      return estimate ? t('unreachable') : MISSING_VALUE;
    }
    const move = formatPrice(marginCall.move, tickSize, { isSigned: true });
    return `${move} (${formatPercent(marginCall.movePct, { isSigned: true })})`;
  }

  return (
    <Card title={t('leverageView')} gap="sm">
      <ChipGroup<Leverage>
        label={t('leverageView')}
        options={[
          ...LEVERAGE_LEVELS.map(value => ({
            value,
            label: `${value}×`,
            isDisabled: isAboveMax(value),
          })),
          { value: 'Max', label: t('maxLeverage') },
        ]}
        value={isAboveMax(leverage) ? 'Max' : leverage}
        onChange={onChangeLeverage}
        isStretched
      />
      <View>
        <FactRow
          label={t('leverage')}
          term="leverage"
          value={estimate ? `${formatNumber(estimate.leverage, { decimals: 1 })}×` : MISSING_VALUE}
        />
        <FactRow
          label={t('capital')}
          value={formatVnd(estimate && estimate.capitalVnd)}
          testID="capital"
        />
        <FactRow
          label={t('move')}
          term="marginCall"
          value={formatMove()}
          testID="margin-call-move"
        />
        <FactRow
          label={t('callPrice')}
          value={formatPrice(marginCall && marginCall.price, tickSize)}
        />
      </View>
      <AppText variant="caption" tone="faint">
        {t('note')}
      </AppText>
    </Card>
  );
}

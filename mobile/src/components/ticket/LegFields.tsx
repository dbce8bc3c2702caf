import {
  LEG_NAMES,
  LEG_TYPES,
  type LegName,
  type Refusal,
  type Ticks,
  type Vnd,
} from '@phusa/core';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import { getSignTone } from '../../theme';
import ChipGroup from '../common/ChipGroup';
import FactRow from '../common/FactRow';
import {
  convertLegUnit,
  LEG_UNITS,
  type LegEntry,
  type LegValues,
  MAX_TICK_DISTANCE,
  parseLeg,
} from './orderValues';
import PriceField from './PriceField';
import QuantityField from './QuantityField';
import { useFieldError } from './useFieldError';

type Props = {
  entry: LegEntry;
  refusal: Refusal | null;
  /** Returns the profit or loss, after fees, of a fill at `trigger`. */
  getPnl: (trigger: Ticks) => Vnd | null;
  legNames?: readonly LegName[];
};

/** The Stop Loss and Take Profit in the `legs` field of the surrounding form. */
export default function LegFields({
  entry,
  refusal,
  getPnl,
  legNames = LEG_NAMES,
}: Props): ReactElement {
  const { t } = useTranslation(['ticket', 'common']);
  const { formatPrice, formatVnd, locale } = useFormatters();
  const { value: legs, onChange } = useController<{ legs: LegValues }, 'legs'>({
    name: 'legs',
  }).field;
  const getFieldError = useFieldError(refusal);

  function renderLeg(legName: LegName): ReactElement {
    const label = t(`common:orderTypes.${LEG_TYPES[legName]}`);
    const trigger = parseLeg(legs, legName, entry);
    const price = formatPrice(trigger, entry.contract.tickSize);
    const pnlVnd = trigger === null ? null : getPnl(trigger);
    const fieldProps = {
      value: legs[legName],
      placeholder: t('noLeg'),
      error: getFieldError(legName),
      onChange: (text: string) => onChange({ ...legs, [legName]: text }),
    };
    return (
      <View key={legName}>
        {legs.unit === 'price' ? (
          <PriceField contract={entry.contract} label={label} {...fieldProps} />
        ) : (
          <QuantityField
            label={t('legTicks', { leg: label })}
            max={MAX_TICK_DISTANCE}
            hint={trigger === null ? undefined : t('legPrice', { price })}
            {...fieldProps}
          />
        )}
        <FactRow
          testID={`${legName}-pnl`}
          term={legName}
          label={t(`legOutcomes.${legName}`)}
          value={formatVnd(pnlVnd, { isSigned: true })}
          tone={getSignTone(pnlVnd)}
        />
      </View>
    );
  }

  return (
    <>
      <ChipGroup
        isStretched
        label={t('legUnit')}
        options={LEG_UNITS.map(unit => ({ value: unit, label: t(`legUnits.${unit}`) }))}
        value={legs.unit}
        onChange={unit => onChange(convertLegUnit(legs, unit, entry, locale))}
      />
      {legNames.map(renderLeg)}
    </>
  );
}

import { type Contract, getMarkPrice } from '@phusa/core';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../i18n/useFormatters';
import type { TicketParams } from '../../navigation/types';
import { useLiveData } from '../../store/liveData';
import { useRiskSettings } from '../../store/market';
import { spacing } from '../../theme';
import Button from '../common/Button';
import Card from '../common/Card';
import ListRow from '../common/ListRow';
import TermLabel from '../common/TermLabel';
import UnderlineTabs from '../common/UnderlineTabs';
import { useContractSizeText } from '../contract/useContractSizeText';
import { useUnitFormatter } from '../contract/useUnitFormatter';
import PriceField from '../ticket/PriceField';
import QuantityField from '../ticket/QuantityField';
import SideSwitch from '../ticket/SideSwitch';
import type { NumericFieldProps } from '../ticket/StepperField';
import AmountField from '../transfers/AmountField';
import { calculateResults, type CalculatorValues, SIZING_MODES } from './calculation';
import LeverageCard from './LeverageCard';
import MarginCard from './MarginCard';
import RiskSizeCard from './RiskSizeCard';

type Props = {
  contract: Contract;
  onChangeContract: () => void;
  onOpenTicket: (params: TicketParams) => void;
};

export default function CalculatorForm({
  contract,
  onChangeContract,
  onOpenTicket,
}: Props): ReactElement {
  const { t } = useTranslation('calculator');
  const { formatContractName, formatPrice } = useFormatters();
  const formatUnit = useUnitFormatter();
  const contractSize = useContractSizeText(contract);
  const { warningRatio } = useRiskSettings();
  // The price starts at the market and then stays as typed, so this does not subscribe to ticks.
  const markPrice = getMarkPrice(useLiveData().quoteStore.quotes.get(contract.symbol));
  const { watch, setValue } = useForm<CalculatorValues>({
    defaultValues: {
      mode: 'lots',
      side: 'Buy',
      price: markPrice === null ? '' : formatPrice(markPrice, contract.tickSize),
      qty: '1',
      stopLoss: '',
      maxLoss: '',
      leverage: 'Max',
    },
  });
  const values = watch();
  const { isStopOnWrongSide, riskSize, estimate, ticket } = calculateResults(
    contract,
    values,
    warningRatio,
  );

  function bindField(name: 'price' | 'qty' | 'stopLoss' | 'maxLoss'): NumericFieldProps {
    return { label: t(name), value: values[name], onChange: text => setValue(name, text) };
  }

  return (
    <>
      <Card style={styles.contract}>
        <ListRow
          label={formatContractName(contract)}
          hint={`${contract.symbol} · ${formatUnit(contract.quoteUnit)}`}
          value={t('changeContract')}
          onPress={onChangeContract}
        />
      </Card>
      <Card gap="md" style={styles.fields}>
        <UnderlineTabs
          tabs={SIZING_MODES.map(value => ({ value, label: t(`modes.${value}`) }))}
          value={values.mode}
          onChange={mode => setValue('mode', mode)}
        />
        <SideSwitch value={values.side} onChange={side => setValue('side', side)} />
        {values.mode === 'lots' ? (
          <View style={styles.quantity}>
            <QuantityField {...bindField('qty')} />
            <TermLabel term="lot" label={t('lotSize', { size: contractSize })} />
          </View>
        ) : (
          <AmountField {...bindField('maxLoss')} />
        )}
        <PriceField contract={contract} {...bindField('price')} />
        {values.mode === 'risk' ? (
          <PriceField
            contract={contract}
            {...bindField('stopLoss')}
            error={isStopOnWrongSide ? t(`wrongSide.${values.side}`) : undefined}
          />
        ) : null}
      </Card>
      {values.mode === 'risk' ? <RiskSizeCard riskSize={riskSize} /> : null}
      <MarginCard estimate={estimate} currency={contract.currency} />
      <LeverageCard
        contract={contract}
        estimate={estimate}
        leverage={values.leverage}
        onChangeLeverage={leverage => setValue('leverage', leverage)}
      />
      <Button
        label={t('openTicket')}
        isDisabled={!ticket}
        onPress={() => ticket && onOpenTicket(ticket)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  contract: { paddingVertical: spacing.xs },
  fields: { paddingTop: 0 },
  // The term's tap target already provides the gap below it.
  quantity: { marginBottom: -spacing.md },
});

import type { AmendmentInput, Contract, Order, OrderContext } from '@phusa/core';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../common/Button';
import Row from '../common/Row';
import SheetBody from '../common/SheetBody';
import { getLegPnl } from '../ticket/estimates';
import LegFields from '../ticket/LegFields';
import LevelField from '../ticket/LevelField';
import { getLegEntry, LEVEL_FIELDS } from '../ticket/orderValues';
import OrderWarnings from '../ticket/OrderWarnings';
import QuantityField from '../ticket/QuantityField';
import { useConnectionError } from '../ticket/useConnectionError';
import CommandError from './CommandError';
import OrderSummary from './OrderSummary';
import { useAmendment } from './useAmendment';

type Props = {
  order: Order;
  contract: Contract;
  context: OrderContext;
  cancelButton: ReactElement;
  isSaving: boolean;
  error: Error | null;
  onSave: (changes: AmendmentInput) => void;
};

export default function AmendForm({
  order,
  contract,
  context,
  cancelButton,
  isSaving,
  error,
  onSave,
}: Props): ReactElement {
  const { t } = useTranslation(['trade', 'ticket']);
  const { form, values, legNames, changes, preview } = useAmendment(order, contract, context);
  const connectionError = useConnectionError(order.type);
  const quote = context.market.quotes.get(order.symbol);
  const levelField = LEVEL_FIELDS[order.type];
  const refusal = isSaving ? null : (preview?.refusal ?? null);

  const footer = (
    <>
      {preview?.terms && !refusal ? <OrderWarnings terms={preview.terms} quote={quote} /> : null}
      <CommandError connectionError={connectionError} previewRefusal={refusal} error={error} />
      <Row>
        {cancelButton}
        <Button
          label={t('order.saveChanges')}
          isDisabled={!changes || refusal !== null || connectionError !== null}
          isBusy={isSaving}
          onPress={() => changes && onSave(changes)}
          style={styles.save}
        />
      </Row>
    </>
  );
  return (
    <SheetBody footer={footer}>
      <FormProvider {...form}>
        <OrderSummary order={order} />
        {levelField ? <LevelField name={levelField} contract={contract} refusal={refusal} /> : null}
        <QuantityField
          label={t('ticket:quantity')}
          value={values.qty}
          onChange={text => form.setValue('qty', text)}
        />
        {legNames.length > 0 ? (
          <LegFields
            legNames={legNames}
            entry={getLegEntry(values, contract, quote)}
            refusal={refusal}
            getPnl={trigger => getLegPnl(preview?.terms ?? order, trigger, contract, quote)}
          />
        ) : null}
      </FormProvider>
    </SheetBody>
  );
}

const styles = StyleSheet.create({
  save: { flex: 1 },
});

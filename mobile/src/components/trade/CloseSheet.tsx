import {
  getBookPrice,
  getClosingSide,
  getMarkPrice,
  MAX_ORDER_QTY,
  type OrderInput,
  previewOrder,
} from '@phusa/core';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters';
import { useQuote } from '../../store/market';
import Button from '../common/Button';
import ChipGroup from '../common/ChipGroup';
import Notice from '../common/Notice';
import Sheet from '../common/Sheet';
import { useMarketStatus } from '../contract/useMarketStatus';
import ExitPnlRow from '../ticket/ExitPnlRow';
import { formatPriceText, parseCount, parseTicks } from '../ticket/fieldValues';
import LevelField from '../ticket/LevelField';
import { convertToPrices } from '../ticket/orderValues';
import QuantityField from '../ticket/QuantityField';
import SizeChips from '../ticket/SizeChips';
import { useConnectionError } from '../ticket/useConnectionError';
import { useOrderContext } from '../ticket/useOrderContext';
import { useOrderSubmission } from '../ticket/useOrderSubmission';
import CommandError from './CommandError';
import PositionHeader from './PositionHeader';
import UnconfirmedOrderNotice from './UnconfirmedOrderNotice';
import type { OpenPosition } from './usePositions';

type Props = { position: OpenPosition; onClose: () => void };

type CloseValues = { type: (typeof CLOSE_TYPES)[number]; qty: string; price: string };

const CLOSE_TYPES = ['Market', 'Limit'] as const;

export default function CloseSheet({ position, onClose }: Props): ReactElement {
  const { t } = useTranslation(['trade', 'ticket', 'common']);
  const { locale } = useFormatters();
  const { contract, netQty } = position;
  const { symbol } = contract;
  const side = getClosingSide(netQty);
  const heldQty = Math.abs(netQty);
  const quote = useQuote(symbol);
  const context = useOrderContext(symbol);
  const status = useMarketStatus(contract);
  const isLimitOnly = status === 'Delayed' || status === 'SessionClosed';
  const form = useForm<CloseValues>({
    defaultValues: {
      type: isLimitOnly ? 'Limit' : 'Market',
      qty: String(heldQty),
      price: formatPriceText(getBookPrice(side, quote) ?? getMarkPrice(quote), contract, locale),
    },
  });
  const values = form.watch();
  const connectionError = useConnectionError(values.type);
  const submission = useOrderSubmission({ symbol, command: 'closePosition', onPlaced: onClose });

  const input = parseCloseValues(values, position);
  // The server splits a larger close into several orders, so the first one stands for all.
  const preview =
    input &&
    context &&
    previewOrder({ ...input, qty: Math.min(input.qty, MAX_ORDER_QTY) }, context);
  const refusal = submission.isBusy ? null : (preview?.refusal ?? null);
  const terms = input && preview?.terms ? { ...preview.terms, qty: input.qty } : null;

  const footer = (
    <>
      {submission.earlierOrders.map(entry => (
        <UnconfirmedOrderNotice key={entry.id} entry={entry} />
      ))}
      <CommandError
        connectionError={connectionError}
        previewRefusal={refusal}
        error={submission.refusal}
      />
      <Button
        kind={side === 'Buy' ? 'buy' : 'sell'}
        label={
          input
            ? t('close.confirm', { lots: t('common:lots', { count: input.qty }) })
            : t('close.title')
        }
        isDisabled={!input || refusal !== null || connectionError !== null}
        isBusy={submission.isBusy}
        onPress={() => input && submission.submitOrder(input)}
      />
    </>
  );
  return (
    <Sheet title={t('close.title')} onClose={onClose} footer={footer}>
      <FormProvider {...form}>
        <PositionHeader position={position} />
        {isLimitOnly && !connectionError ? <Notice message={t('close.limitOnly')} /> : null}
        <ChipGroup
          isStretched
          label={t('ticket:orderType')}
          options={CLOSE_TYPES.map(type => ({
            value: type,
            label: t(`common:orderTypes.${type}`),
            isDisabled: type === 'Market' && isLimitOnly,
          }))}
          value={values.type}
          onChange={type => form.setValue('type', type)}
        />
        {values.type === 'Limit' ? (
          <LevelField name="price" contract={contract} refusal={refusal} />
        ) : null}
        <QuantityField
          label={t('close.quantity')}
          max={heldQty}
          value={values.qty}
          onChange={text => form.setValue('qty', text)}
        />
        <SizeChips
          maxQty={heldQty}
          value={values.qty}
          onChange={text => form.setValue('qty', text)}
        />
        <ExitPnlRow terms={terms} position={position} contract={contract} quote={quote} />
      </FormProvider>
    </Sheet>
  );
}

function parseCloseValues(
  values: CloseValues,
  { contract, netQty }: OpenPosition,
): OrderInput | null {
  const qty = parseCount(values.qty, Math.abs(netQty));
  const price = values.type === 'Limit' ? parseTicks(values.price, contract) : null;
  if (qty === null || (values.type === 'Limit' && price === null)) {
    return null;
  }
  return {
    symbol: contract.symbol,
    side: getClosingSide(netQty),
    type: values.type,
    qty,
    reduceOnly: true,
    ...convertToPrices({ price }, contract),
  };
}

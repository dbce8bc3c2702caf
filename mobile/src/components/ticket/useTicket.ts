import {
  type Contract,
  getMarkPrice,
  getMaxOrderQty,
  isExitOrder,
  type Lots,
  type OrderContext,
  type OrderInput,
  type OrderPreview,
  type OrderType,
  previewOrder,
  type Quote,
  type Side,
  type Ticks,
} from '@phusa/core';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useFormatters } from '../../i18n/useFormatters';
import type { TicketParams } from '../../navigation/types';
import { formatPriceText, parseTicks } from './fieldValues';
import { LEVEL_FIELDS } from './orderValues';
import {
  createTicketValues,
  getRestingPrice,
  parseTicketValues,
  type TicketValues,
} from './ticketValues';

/** The ticket's form, its live preview, and the edits that change more than one field. */
export type Ticket = OrderPreview & {
  params: TicketParams;
  contract: Contract;
  context: OrderContext;
  quote: Quote | undefined;
  form: UseFormReturn<TicketValues>;
  values: TicketValues;
  /** Null while a field is missing or invalid. */
  input: OrderInput | null;
  maxQty: Lots;
  setSide: (side: Side) => void;
  setType: (type: OrderType) => void;
  setQty: (text: string) => void;
  setReduceOnly: (reduceOnly: boolean) => void;
  applyBookPrice: (price: Ticks) => void;
};

const NO_PREVIEW: OrderPreview = { terms: null, margin: null, refusal: null };

export function useTicket(params: TicketParams, contract: Contract, context: OrderContext): Ticket {
  const { locale } = useFormatters();
  const { symbol } = contract;
  const { account, market } = context;
  const quote = market.quotes.get(symbol);
  const form = useForm({ defaultValues: createTicketValues(params, contract, context, locale) });
  const [hasChosenReduceOnly, setHasChosenReduceOnly] = useState(false);
  const values = form.watch();
  const input = parseTicketValues(values, contract, quote);
  const limitPrice = values.type === 'Limit' ? parseTicks(values.price, contract) : null;

  // Only an edit calls this. If the position closes meanwhile, the order must not become an entry.
  function suggestReduceOnly(side: Side, qtyText: string): void {
    const qty = Math.max(1, Number(qtyText));
    form.setValue('reduceOnly', isExitOrder({ symbol, side, qty, reduceOnly: false }, account));
  }

  return {
    ...(input ? previewOrder(input, context) : NO_PREVIEW),
    params,
    contract,
    context,
    quote,
    form,
    values,
    input,
    maxQty: getMaxOrderQty({ ...values, symbol, price: limitPrice }, account, market),
    setSide(side) {
      form.setValue('side', side);
      setHasChosenReduceOnly(false);
      suggestReduceOnly(side, values.qty);
    },
    setType(type) {
      form.setValue('type', type);
      if (type === 'Limit' && values.price === '') {
        form.setValue(
          'price',
          formatPriceText(getRestingPrice(values.side, quote), contract, locale),
        );
      }
    },
    setQty(text) {
      form.setValue('qty', text);
      if (!hasChosenReduceOnly) {
        suggestReduceOnly(values.side, text);
      }
    },
    setReduceOnly(reduceOnly) {
      form.setValue('reduceOnly', reduceOnly);
      setHasChosenReduceOnly(true);
    },
    applyBookPrice(price) {
      const field = LEVEL_FIELDS[values.type] ?? 'price';
      const distance = Math.abs(price - (getMarkPrice(quote) ?? price));
      form.setValue(
        field,
        field === 'trailDistance'
          ? String(Math.max(1, distance))
          : formatPriceText(price, contract, locale),
      );
      if (values.type === 'Market') {
        form.setValue('type', 'Limit');
      }
    },
  };
}

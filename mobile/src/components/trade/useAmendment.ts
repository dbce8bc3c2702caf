import {
  type AmendmentInput,
  type Contract,
  getLegTriggers,
  LEG_NAMES,
  type LegName,
  type Order,
  type OrderContext,
  type OrderPreview,
  previewAmendment,
} from '@phusa/core';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useFormatters } from '../../i18n/useFormatters';
import { useOpenOrders } from '../../store/portfolio';
import { formatPriceText } from '../ticket/fieldValues';
import { type OrderValues, parseOrderValues } from '../ticket/orderValues';

export type AmendmentDraft = {
  form: UseFormReturn<OrderValues>;
  values: OrderValues;
  /** The legs that the order has. An amendment can move them, but not add or remove one. */
  legNames: LegName[];
  /** The edited fields only. Null while nothing is edited, or a field is missing or invalid. */
  changes: AmendmentInput | null;
  preview: OrderPreview | null;
};

export function useAmendment(
  order: Order,
  contract: Contract,
  context: OrderContext,
): AmendmentDraft {
  const { locale } = useFormatters();
  const openOrders = useOpenOrders().data ?? [];
  const quote = context.market.quotes.get(order.symbol);
  const triggers = getLegTriggers(order.id, openOrders);
  const [defaultValues] = useState<OrderValues>({
    type: order.type,
    side: order.side,
    qty: String(order.qty),
    price: formatPriceText(order.price, contract, locale),
    trigger: formatPriceText(order.trigger, contract, locale),
    trailDistance: String(order.trailDistance ?? ''),
    legs: {
      unit: 'price',
      stopLoss: formatPriceText(triggers.stopLoss, contract, locale),
      takeProfit: formatPriceText(triggers.takeProfit, contract, locale),
    },
  });
  const form = useForm({ defaultValues });
  const values = form.watch();
  const legNames = LEG_NAMES.filter(name => triggers[name] !== null);

  const original = parseOrderValues(defaultValues, contract, quote);
  const edited = parseOrderValues(values, contract, quote);
  const isComplete = edited !== null && legNames.every(name => edited[name] !== null);
  const changes = isComplete ? pickChanges(original ?? {}, edited) : null;
  const preview = changes && previewAmendment(order, openOrders, changes, context);
  return { form, values, legNames, changes, preview };
}

function pickChanges(original: AmendmentInput, edited: AmendmentInput): AmendmentInput | null {
  const changedEntries = Object.entries(edited).filter(
    ([field, value]) => value !== original[field as keyof AmendmentInput],
  );
  return changedEntries.length > 0 ? Object.fromEntries(changedEntries) : null;
}

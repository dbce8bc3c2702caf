import {
  getClosingSide,
  getExitPnl,
  getMarkPrice,
  getOpeningSide,
  isTriggerReached,
  LEG_NAMES,
  LEG_TYPES,
  type LegTriggers,
  type Quote,
  Refusal,
  type Side,
} from '@phusa/core';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useApiClient } from '../../api/client';
import { useProtectPosition } from '../../api/orders';
import { useFormatters } from '../../i18n/useFormatters';
import { useQuote } from '../../store/market';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Sheet from '../common/Sheet';
import { formatPriceText } from '../ticket/fieldValues';
import LegFields from '../ticket/LegFields';
import { convertToPrices, type LegValues, parseLegs } from '../ticket/orderValues';
import { useConnectionError } from '../ticket/useConnectionError';
import CommandError from './CommandError';
import PositionHeader from './PositionHeader';
import type { OpenPosition } from './usePositions';
import { useProtection } from './useProtection';

type Props = { position: OpenPosition; onClose: () => void };

export default function ProtectSheet({ position, onClose }: Props): ReactElement {
  const { t } = useTranslation(['trade', 'common']);
  const { locale } = useFormatters();
  const { createId } = useApiClient();
  const { contract, netQty, avgPrice } = position;
  const quote = useQuote(contract.symbol);
  const protection = useProtection(position);
  const protect = useProtectPosition();
  const connectionError = useConnectionError('StopLoss');
  const stopLoss = protection?.stops.find(order => order.type === 'StopLoss');
  const takeProfit = protection?.takeProfits[0];
  const form = useForm<{ legs: LegValues }>({
    defaultValues: {
      legs: {
        unit: 'price',
        stopLoss: formatPriceText(stopLoss?.trigger, contract, locale),
        takeProfit: formatPriceText(takeProfit?.trigger, contract, locale),
      },
    },
  });

  const entry = { contract, side: getOpeningSide(netQty), price: Math.round(avgPrice) };
  const triggers = parseLegs(form.watch('legs'), entry);
  const refusal = triggers && findReachedLeg(triggers, getClosingSide(netQty), quote);
  const hasEffect = stopLoss || takeProfit || LEG_NAMES.some(name => triggers?.[name] !== null);

  function saveLegs(): void {
    if (triggers) {
      // The command replaces the legs, so a new id for each attempt cannot double them.
      const request = {
        id: createId(),
        symbol: contract.symbol,
        ...convertToPrices(triggers, contract),
      };
      protect.mutate(request, { onSuccess: orders => orders && onClose() });
    }
  }

  const footer = (
    <>
      <CommandError
        connectionError={connectionError}
        previewRefusal={refusal}
        error={protect.error}
      />
      <Button
        label={t('common:save')}
        isDisabled={!triggers || !hasEffect || refusal !== null || connectionError !== null}
        isBusy={protect.isPending}
        onPress={saveLegs}
      />
    </>
  );
  return (
    <Sheet title={t('protect.title')} onClose={onClose} footer={footer}>
      <PositionHeader position={position} />
      <FormProvider {...form}>
        <LegFields
          entry={entry}
          refusal={refusal}
          getPnl={trigger => getExitPnl(position, Math.abs(netQty), trigger, contract)}
        />
      </FormProvider>
      <AppText variant="caption" tone="secondary">
        {t('protect.explanation')}
      </AppText>
    </Sheet>
  );
}

function findReachedLeg(
  triggers: LegTriggers,
  side: Side,
  quote: Quote | undefined,
): Refusal | null {
  const field = LEG_NAMES.find(name =>
    isTriggerReached({ type: LEG_TYPES[name], side, trigger: triggers[name] }, getMarkPrice(quote)),
  );
  return field ? new Refusal('WrongSide', { field }) : null;
}

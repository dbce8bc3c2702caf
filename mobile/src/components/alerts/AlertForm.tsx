import { type Contract, convertTicksToPrice, getMarkPrice } from '@phusa/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useApiClient } from '../../api/client';
import { useCallable } from '../../api/useCallable';
import { useFormatters } from '../../i18n/useFormatters';
import { useQuote } from '../../store/market';
import { useIsOnline } from '../../store/network';
import Button from '../common/Button';
import ErrorNotice from '../common/ErrorNotice';
import { parseTicks } from '../ticket/fieldValues';
import PriceField from '../ticket/PriceField';

type Props = { contract: Contract };

export default function AlertForm({ contract }: Props): ReactElement {
  const { t } = useTranslation('alerts');
  const { formatPrice } = useFormatters();
  const { createId } = useApiClient();
  const { symbol, tickSize } = contract;
  const isOnline = useIsOnline();
  const markPrice = getMarkPrice(useQuote(symbol));
  const createAlert = useCallable('createAlert');
  // The id changes with the text, so a retry repeats one alert and an edit makes another.
  const [draft, setDraft] = useState(() => ({ id: createId(), text: '' }));
  const ticks = parseTicks(draft.text, contract);

  function setText(text: string): void {
    setDraft({ id: createId(), text });
    createAlert.reset();
  }

  function submitAlert(): void {
    if (ticks !== null) {
      Keyboard.dismiss();
      const price = convertTicksToPrice(ticks, tickSize);
      createAlert.mutate({ id: draft.id, symbol, price }, { onSuccess: () => setText('') });
    }
  }

  return (
    <>
      <PriceField
        contract={contract}
        label={t('price')}
        placeholder={formatPrice(markPrice, tickSize)}
        value={draft.text}
        onChange={setText}
      />
      <ErrorNotice error={createAlert.error} />
      <Button
        label={t('create')}
        isDisabled={ticks === null || !isOnline}
        isBusy={createAlert.isPending}
        onPress={submitAlert}
      />
    </>
  );
}

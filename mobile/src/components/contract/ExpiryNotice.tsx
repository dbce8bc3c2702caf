import { type Contract, findNextMonth, formatDeliveryMonth } from '@phusa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useContractsBySymbol } from '../../store/market';
import Notice from '../common/Notice';
import { useExpiryCountdown } from './useExpiryCountdown';

type Props = { contract: Contract; onSelectMonth: (symbol: string) => void };

/** Warns in the last days of a contract, and offers the next month. */
export default function ExpiryNotice({ contract, onSelectMonth }: Props): ReactElement | null {
  const { t } = useTranslation('contract', { keyPrefix: 'expiry' });
  const { label, isNear } = useExpiryCountdown(contract);
  const nextMonth = findNextMonth(useContractsBySymbol(), contract);
  if (!isNear) {
    return null;
  }
  const action = nextMonth
    ? {
        label: t('nextMonth', { month: formatDeliveryMonth(nextMonth.deliveryMonth) }),
        onPress: () => onSelectMonth(nextMonth.symbol),
      }
    : undefined;
  return <Notice tone="caution" title={label} message={t('warning')} action={action} />;
}

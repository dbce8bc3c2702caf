import type { Vnd } from '@phusa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '../../navigation/useRootNavigation';
import Notice from '../common/Notice';
import { useAmountMask } from './useAmountMask';

type Props = { debtVnd: Vnd };

export default function DebtNotice({ debtVnd }: Props): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useRootNavigation();
  const { formatMaskedVnd } = useAmountMask();
  return (
    <Notice
      tone="down"
      title={t('debt.title', { amount: formatMaskedVnd(debtVnd) })}
      message={t('debt.message')}
      action={{
        label: t('debt.action'),
        onPress: () => navigation.navigate('Deposit', { amountVnd: debtVnd }),
      }}
    />
  );
}

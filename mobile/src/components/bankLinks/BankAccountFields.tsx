import { type BankAccount, bankAccountSchema, formatHolderName, isSameName } from '@phusa/core';
import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../store/session';
import FormTextField from '../auth/FormTextField';
import AppText from '../common/AppText';
import { useDraftForm } from '../onboarding/useDraftForm';
import BankField from './BankField';

/** The fields of `useBankAccountForm`, for the enclosing `FormProvider`. */
export default function BankAccountFields(): ReactElement {
  const { t } = useTranslation('onboarding');
  return (
    <>
      <AppText tone="secondary">{t('bank.intro')}</AppText>
      <BankField />
      <FormTextField
        name="accountNumber"
        label={t('bank.accountNumber')}
        hint={t('bank.accountNumberHint')}
        autoCapitalize="characters"
        autoComplete="off"
        // Opens on digits where the platform has such a layout. Some account numbers contain letters.
        keyboardType="numbers-and-punctuation"
      />
      <FormTextField
        name="holderName"
        isWrapping
        enterKeyHint="done"
        label={t('bank.holderName')}
        autoCapitalize="characters"
      />
    </>
  );
}

export function useBankAccountForm(
  draftName: string,
): UseFormReturn<BankAccount, unknown, BankAccount> {
  const { fullName } = useUser();
  const ownAccountSchema = bankAccountSchema.refine(
    ({ holderName }) => isSameName(holderName, fullName),
    { path: ['holderName'], error: 'HolderNameMismatch' },
  );
  return useDraftForm(draftName, ownAccountSchema, {
    bankCode: '',
    accountNumber: '',
    holderName: formatHolderName(fullName),
  });
}

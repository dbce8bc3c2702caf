import { type BankAccount, getBankName } from '@phusa/core';
import { usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useRef } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useApiClient } from '../../api/client';
import { useCallable } from '../../api/useCallable';
import OtpForm from '../../components/auth/OtpForm';
import BankAccountFields, {
  useBankAccountForm,
} from '../../components/bankLinks/BankAccountFields';
import Card from '../../components/common/Card';
import FactRow from '../../components/common/FactRow';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import SubmitFooter from '../../components/onboarding/SubmitFooter';
import type { RootScreenProps } from '../../navigation/types';
import { useUser } from '../../store/session';

export default function AddBankLinkScreen({
  navigation,
}: RootScreenProps<'AddBankLink'>): ReactElement {
  const { t } = useTranslation(['security', 'onboarding', 'common']);
  const { phone } = useUser();
  const { callFunction } = useApiClient();
  const form = useBankAccountForm('addedBank');
  const otpRequest = useCallable('requestBankLinkOtp');
  const isLinkAdded = useRef(false);
  const title = t('bankLinks.add');

  // The system's back action returns from the code to the form, as the header's button does.
  usePreventRemove(otpRequest.isSuccess, ({ data }) =>
    isLinkAdded.current ? navigation.dispatch(data.action) : otpRequest.reset(),
  );

  async function addLink(bankAccount: BankAccount, code: string): Promise<void> {
    await callFunction('addBankLink', { ...bankAccount, code });
    form.setValue('bankCode', '');
    form.setValue('accountNumber', '');
    isLinkAdded.current = true;
    navigation.goBack();
  }

  if (otpRequest.isSuccess) {
    const bankAccount = otpRequest.variables;
    return (
      <Screen header={<ScreenHeader title={title} onBack={otpRequest.reset} />}>
        <Card>
          <FactRow label={t('onboarding:bank.bank')} value={getBankName(bankAccount.bankCode)} />
          <FactRow label={t('onboarding:bank.accountNumber')} value={bankAccount.accountNumber} />
        </Card>
        <OtpForm
          phone={phone}
          onSubmit={code => addLink(bankAccount, code)}
          onResend={() => callFunction('requestBankLinkOtp', bankAccount)}
        />
      </Screen>
    );
  }

  const submit = form.handleSubmit(bankAccount => otpRequest.mutate(bankAccount));
  return (
    <Screen
      header={<ScreenHeader title={title} onBack={navigation.goBack} />}
      footer={<SubmitFooter label={t('common:continue')} mutation={otpRequest} onPress={submit} />}
    >
      <FormProvider {...form}>
        <BankAccountFields />
      </FormProvider>
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCallable } from '../../api/useCallable';
import BankAccountFields, { useBankAccountForm } from '../bankLinks/BankAccountFields';
import Button from '../common/Button';
import Screen from '../common/Screen';
import StepHeader from './StepHeader';
import SubmitFooter from './SubmitFooter';

type Props = { onBack: () => void; onEditProfile: () => void };

export default function BankStep({ onBack, onEditProfile }: Props): ReactElement {
  const { t } = useTranslation('onboarding');
  const form = useBankAccountForm('onboardingBank');
  const submission = useCallable('submitApplication');
  const submit = form.handleSubmit(bankAccount => submission.mutate(bankAccount));
  return (
    <Screen
      header={<StepHeader stage="bank" onBack={onBack} />}
      footer={<SubmitFooter label={t('bank.submit')} mutation={submission} onPress={submit} />}
    >
      <FormProvider {...form}>
        <BankAccountFields />
      </FormProvider>
      <Button kind="link" label={t('profile.edit')} onPress={onEditProfile} />
    </Screen>
  );
}

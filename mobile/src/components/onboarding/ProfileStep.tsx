import { formatPhone, profileSchema } from '@phusa/core';
import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCallable } from '../../api/useCallable';
import { useUser } from '../../store/session';
import FactRow from '../common/FactRow';
import Screen from '../common/Screen';
import ProfileFields, { EMPTY_PROFILE } from './ProfileFields';
import ProfileFooter from './ProfileFooter';
import StepHeader from './StepHeader';
import { useDraftForm } from './useDraftForm';

type Props = { onBack: () => void; onDone: () => void };

export default function ProfileStep({ onBack, onDone }: Props): ReactElement {
  const { t } = useTranslation('onboarding');
  const { phone, fullName, email } = useUser();
  const saveProfile = useCallable('saveProfile');
  const form = useDraftForm('profile', profileSchema, { ...EMPTY_PROFILE, fullName, email });
  const submit = form.handleSubmit(profile => saveProfile.mutate(profile, { onSuccess: onDone }));
  return (
    <FormProvider {...form}>
      <Screen
        header={<StepHeader stage="profile" onBack={onBack} />}
        footer={<ProfileFooter mutation={saveProfile} onPress={submit} />}
      >
        <FactRow label={t('profile.verifiedPhone')} value={formatPhone(phone)} />
        <ProfileFields />
      </Screen>
    </FormProvider>
  );
}

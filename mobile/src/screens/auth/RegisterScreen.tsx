import { phoneSchema, profileSchema } from '@phusa/core';
import { type ReactElement, useEffect } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useCallable } from '../../api/useCallable';
import PhoneField from '../../components/auth/PhoneField';
import AppText from '../../components/common/AppText';
import Screen from '../../components/common/Screen';
import ProfileFields, { EMPTY_PROFILE } from '../../components/onboarding/ProfileFields';
import ProfileFooter from '../../components/onboarding/ProfileFooter';
import StepHeader from '../../components/onboarding/StepHeader';
import { useDraftForm } from '../../components/onboarding/useDraftForm';
import { useFormatters } from '../../i18n/useFormatters';
import type { AuthScreenProps } from '../../navigation/authRoutes';

const formSchema = profileSchema.extend({ phone: phoneSchema });

export default function RegisterScreen({
  navigation,
  route,
}: AuthScreenProps<'Register'>): ReactElement {
  const { t } = useTranslation('onboarding');
  const { locale } = useFormatters();
  const requestOtp = useCallable('requestOtp');
  const form = useDraftForm('register', formSchema, { ...EMPTY_PROFILE, phone: '' });
  const { setValue } = form;
  const { phoneText } = route.params;

  // Set as an edit, so that the number typed on Welcome replaces the draft's and is saved with it.
  useEffect(() => {
    if (phoneText) {
      setValue('phone', phoneText);
    }
  }, [phoneText, setValue]);

  const submit = form.handleSubmit(({ phone, ...profile }) =>
    requestOtp.mutate(
      { phone, locale },
      { onSuccess: () => navigation.navigate('Otp', { phone, profile }) },
    ),
  );

  return (
    <FormProvider {...form}>
      <Screen
        header={<StepHeader stage="profile" onBack={navigation.goBack} />}
        footer={<ProfileFooter mutation={requestOtp} onPress={submit} />}
      >
        <AppText tone="secondary">{t('profile.intro')}</AppText>
        <PhoneField onSubmitEditing={() => form.setFocus('fullName')} />
        <ProfileFields />
      </Screen>
    </FormProvider>
  );
}

import { CONSENT_VERSION, type ProfileInput } from '@phusa/core';
import type { ReactElement } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import FormTextField from '../auth/FormTextField';
import ConsentField from './ConsentField';

export const EMPTY_PROFILE: ProfileInput = {
  fullName: '',
  email: '',
  acceptsDataUse: false,
  acceptsRisk: false,
  consentVersion: CONSENT_VERSION,
};

/** The fields of `profileSchema`, for the enclosing `FormProvider`. */
export default function ProfileFields(): ReactElement {
  const { t } = useTranslation('onboarding');
  const { setFocus } = useFormContext();
  return (
    <>
      <FormTextField
        name="fullName"
        isWrapping
        submitBehavior="submit"
        label={t('profile.fullName')}
        hint={t('profile.fullNameHint')}
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('email')}
      />
      <FormTextField
        name="email"
        label={t('profile.email')}
        autoCapitalize="none"
        autoComplete="email"
        inputMode="email"
      />
      <ConsentField name="acceptsDataUse" />
      <ConsentField name="acceptsRisk" />
    </>
  );
}

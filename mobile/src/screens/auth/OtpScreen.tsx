import type { CallableResponse } from '@phusa/core';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiClient } from '../../api/client';
import OtpForm from '../../components/auth/OtpForm';
import Screen from '../../components/common/Screen';
import ScreenHeader from '../../components/common/ScreenHeader';
import { useFormatters } from '../../i18n/useFormatters';
import type { AuthScreenProps } from '../../navigation/authRoutes';
import { useSessionController } from '../../session/controllerContext';

export default function OtpScreen({ navigation, route }: AuthScreenProps<'Otp'>): ReactElement {
  const { phone, profile } = route.params;
  const { t } = useTranslation('auth');
  const { locale } = useFormatters();
  const { callFunction } = useApiClient();
  const { signIn } = useSessionController();
  // A code works once, so its result is kept in case the network fails during the sign-in after it.
  const verification = useRef<CallableResponse<'verifyOtp'>>(null);

  async function verifyCode(code: string): Promise<void> {
    verification.current ??= await callFunction('verifyOtp', { phone, code, locale, profile });
    const { customToken, user, isNewUser } = verification.current;
    const isRegistering = isNewUser || profile !== undefined;
    await signIn({ customToken, user, opensOnboarding: isRegistering && user.kycState === 'None' });
  }

  async function resendCode(): Promise<void> {
    await callFunction('requestOtp', { phone, locale });
    verification.current = null;
  }

  return (
    <Screen header={<ScreenHeader title={t('otp.title')} onBack={navigation.goBack} />}>
      <OtpForm phone={phone} onSubmit={verifyCode} onResend={resendCode} />
    </Screen>
  );
}

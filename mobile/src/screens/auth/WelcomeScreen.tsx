import { zodResolver } from '@hookform/resolvers/zod';
import { formatPhone, phoneSchema } from '@phusa/core';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { useCallable } from '../../api/useCallable';
import PhoneField from '../../components/auth/PhoneField';
import WelcomeHero from '../../components/auth/WelcomeHero';
import AppText from '../../components/common/AppText';
import BrandMark from '../../components/common/BrandMark';
import Button from '../../components/common/Button';
import ErrorNotice from '../../components/common/ErrorNotice';
import Notice from '../../components/common/Notice';
import Row from '../../components/common/Row';
import Screen from '../../components/common/Screen';
import { useFormatters } from '../../i18n/useFormatters';
import type { AuthScreenProps } from '../../navigation/authRoutes';
import { useSessionState } from '../../session/controllerContext';
import { spacing } from '../../theme';

const formSchema = z.object({ phone: phoneSchema });

export default function WelcomeScreen({ navigation }: AuthScreenProps<'Welcome'>): ReactElement {
  const { t, i18n } = useTranslation('auth');
  const { locale } = useFormatters();
  const { lastSignOut } = useSessionState();
  const requestOtp = useCallable('requestOtp');
  const isReturning = lastSignOut !== null && lastSignOut.reason !== 'accountClosed';
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { phone: isReturning ? formatPhone(lastSignOut.phone) : '' },
  });

  const submit = form.handleSubmit(({ phone }) =>
    requestOtp.mutate(
      { phone, locale },
      { onSuccess: () => navigation.navigate('Otp', { phone }) },
    ),
  );

  const header = (
    <Row style={styles.header}>
      <BrandMark size={32} />
      <AppText variant="header" style={styles.brand}>
        Phusa
      </AppText>
      <Button
        kind="link"
        icon={Globe}
        label={t('welcome.otherLanguage')}
        onPress={() => i18n.changeLanguage(locale === 'vi' ? 'en' : 'vi')}
      />
    </Row>
  );

  // In the footer, the whole form stays above the keyboard.
  const footer = (
    <FormProvider {...form}>
      {lastSignOut && requestOtp.isIdle ? (
        <Notice message={t(`signOutReasons.${lastSignOut.reason}`)} />
      ) : null}
      <ErrorNotice error={requestOtp.error} />
      <PhoneField onSubmitEditing={submit} />
      <Button label={t('welcome.signIn')} isBusy={requestOtp.isPending} onPress={submit} />
      <Row gap="xs" isWrapping style={styles.register}>
        <AppText variant="label" weight="regular" tone="secondary">
          {t('welcome.noAccount')}
        </AppText>
        <Button
          kind="link"
          label={t('welcome.register')}
          onPress={() => navigation.navigate('Register', { phoneText: form.getValues('phone') })}
        />
      </Row>
    </FormProvider>
  );

  return (
    <Screen header={header} footer={footer}>
      <WelcomeHero />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 54, paddingLeft: spacing.lg, paddingRight: spacing.md },
  brand: { flex: 1 },
  register: { justifyContent: 'center' },
});

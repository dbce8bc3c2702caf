import { formatPhone, type User } from '@phusa/core';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import PinChallenge from '../../components/auth/PinChallenge';
import AppText from '../../components/common/AppText';
import BrandMark from '../../components/common/BrandMark';
import Button from '../../components/common/Button';
import Notice from '../../components/common/Notice';
import Screen from '../../components/common/Screen';
import { useSessionController, useSessionState } from '../../session/controllerContext';
import { useBiometricCheck } from '../../session/useBiometricCheck';
import { spacing } from '../../theme';

type Props = { user: User };

export default function LockScreen({ user }: Props): ReactElement {
  const { t, i18n } = useTranslation('auth');
  const { unlock, signOut } = useSessionController();
  const { hasRestoreFailed } = useSessionState();
  const checkBiometrics = useBiometricCheck();
  const [isResetOffered, setIsResetOffered] = useState(false);
  const isInUserLanguage = i18n.language === user.locale;

  const unlockWithBiometrics = useEffectEvent(async () => {
    // After a failed restore, an automatic Face ID unlock would retry in a loop.
    if (!hasRestoreFailed && (await checkBiometrics(t('lock.unlock')))) {
      await unlock();
    }
  });

  useEffect(() => {
    if (isInUserLanguage) {
      void unlockWithBiometrics();
    }
  }, [isInUserLanguage]);

  const footer = isResetOffered ? (
    <Notice
      message={t('lock.resetHint')}
      action={{ label: t('lock.reset'), onPress: () => signOut('pinForgotten') }}
    />
  ) : (
    <Button kind="link" label={t('lock.forgotPin')} onPress={() => setIsResetOffered(true)} />
  );

  return (
    <Screen footer={footer}>
      <View style={styles.owner}>
        <BrandMark size={48} />
        <AppText role="heading" variant="header" align="center">
          {user.fullName || formatPhone(user.phone)}
        </AppText>
      </View>
      {hasRestoreFailed ? <Notice tone="caution" message={t('lock.restoreFailed')} /> : null}
      <PinChallenge biometricTitle={t('lock.unlock')} onSuccess={unlock} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  owner: {
    flexGrow: 0.4,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
});

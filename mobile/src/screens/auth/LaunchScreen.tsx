import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import CenteredMessage from '../../components/auth/CenteredMessage';
import BrandMark from '../../components/common/BrandMark';
import Button from '../../components/common/Button';
import Screen from '../../components/common/Screen';
import { useSessionController, useSessionState } from '../../session/controllerContext';

/** Shown while secure storage is being read or erased, and when that fails. */
export default function LaunchScreen(): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const { load, signOut } = useSessionController();

  if (useSessionState().phase !== 'storageFailed') {
    return (
      <View accessible role="progressbar" aria-label={t('common:loading')} style={styles.center}>
        <BrandMark size={64} />
      </View>
    );
  }

  const footer = (
    <>
      <Button label={t('common:retry')} onPress={load} />
      <Button kind="secondary" label={t('storageFailed.signInAgain')} onPress={signOut} />
    </>
  );
  return (
    <Screen footer={footer}>
      <CenteredMessage
        icon={TriangleAlert}
        tone="caution"
        title={t('storageFailed.title')}
        text={t('storageFailed.text')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  center: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});

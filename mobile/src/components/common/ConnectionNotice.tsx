import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFeedState } from '../../store/market';
import { useIsOnline } from '../../store/network';
import { spacing } from '../../theme';
import Notice from './Notice';

type Props = { hasPrices: boolean };

/** Says that prices are delayed or, on a screen without prices, that the phone is offline. */
export default function ConnectionNotice({ hasPrices }: Props): ReactElement {
  return hasPrices ? <DelayedPricesNotice /> : <OfflineNotice />;
}

function DelayedPricesNotice(): ReactElement | null {
  const { t } = useTranslation('common');
  const isOnline = useIsOnline();
  return useFeedState() === 'delayed' ? (
    <View style={styles.frame}>
      <Notice
        title={t('pricesDelayed.title')}
        message={t(isOnline ? 'pricesDelayed.stale' : 'pricesDelayed.offline')}
      />
    </View>
  ) : null;
}

function OfflineNotice(): ReactElement | null {
  const { t } = useTranslation('common');
  return useIsOnline() ? null : (
    <View style={styles.frame}>
      <Notice message={t('offline.notice')} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});

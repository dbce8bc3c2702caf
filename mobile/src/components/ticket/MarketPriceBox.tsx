import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, MIN_TAP_SIZE, radii } from '../../theme';
import AppText from '../common/AppText';

/** Replaces the price field for a Market order, so that the fields below it do not move. */
export default function MarketPriceBox(): ReactElement {
  const { t } = useTranslation('ticket');
  return (
    <View accessible style={styles.field}>
      <AppText variant="label" weight="semibold">
        {t('price')}
      </AppText>
      <View style={styles.box}>
        <AppText tone="secondary" align="center">
          {t('marketPrice')}
        </AppText>
      </View>
      <AppText variant="caption" tone="secondary">
        {t('marketPriceHint')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    justifyContent: 'center',
    minHeight: MIN_TAP_SIZE,
    borderRadius: radii.card,
    backgroundColor: colors.recess,
  },
});

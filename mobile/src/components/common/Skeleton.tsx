import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';

export type SkeletonProps = { rowCount?: number; rowHeight?: number };

export default function Skeleton({ rowCount = 4, rowHeight = 58 }: SkeletonProps): ReactElement {
  const { t } = useTranslation('common');
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={[styles.block, { height: rowHeight }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  block: { borderRadius: radii.card, backgroundColor: colors.skeleton },
});

import type { Lots } from '@phusa/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import Chip from '../common/Chip';

type Props = { maxQty: Lots; value: string; onChange: (text: string) => void };

const PERCENTS = [25, 50, 75, 100];

/** Sets a quantity to a share of `maxQty`, rounded down to whole lots. */
export default function SizeChips({ maxQty, value, onChange }: Props): ReactElement {
  const { t } = useTranslation('ticket');
  const quantities = PERCENTS.map(percent => Math.floor((maxQty * percent) / 100));
  const selectedIndex = quantities.lastIndexOf(Number(value));
  const chips = quantities.map((qty, index) => (
    <Chip
      key={PERCENTS[index]}
      role="radio"
      label={`${PERCENTS[index]}%`}
      isSelected={qty > 0 && index === selectedIndex}
      isDisabled={qty === 0}
      onPress={() => onChange(String(qty))}
      style={styles.chip}
    />
  ));
  // The chips wrap in pairs when large text leaves no room for four.
  return (
    <View role="radiogroup" aria-label={t('sizeShortcuts')} style={styles.row}>
      <View style={styles.pair}>{chips.slice(0, 2)}</View>
      <View style={styles.pair}>{chips.slice(2)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  pair: { flexDirection: 'row', flexGrow: 1, gap: spacing.xs },
  chip: { flexGrow: 1, paddingHorizontal: 0 },
});

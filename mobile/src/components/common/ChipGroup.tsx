import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import Chip from './Chip';

type Props<Value> = {
  /** Read by screen readers only. */
  label: string;
  options: ReadonlyArray<{ value: Value; label: string; isDisabled?: boolean }>;
  value: Value | null;
  onChange: (value: Value) => void;
  /** Stretches the chips to fill each line. */
  isStretched?: boolean;
};

export default function ChipGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  isStretched,
}: Props<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          isDisabled={option.isDisabled}
          onPress={() => onChange(option.value)}
          style={isStretched ? styles.stretched : null}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  stretched: { flexGrow: 1 },
});

import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { colors, radii, spacing, tints } from '../../theme';
import AppText from './AppText';
import Touchable from './Touchable';

type Props = {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export default function Chip({
  label,
  isSelected,
  onPress,
  role = 'checkbox',
  isDisabled,
  style,
}: Props): ReactElement {
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.chip, isSelected ? styles.selected : null, style]}
    >
      <AppText
        variant="label"
        weight="semibold"
        tone={isSelected ? 'gold' : 'secondary'}
        align="center"
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    ...tints.secondary,
  },
  selected: { ...tints.gold, borderColor: colors.gold },
});

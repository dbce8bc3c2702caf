import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../../theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

type Props = Pick<AccessibilityProps, 'role' | 'aria-checked'> & {
  label: string;
  onPress: () => void;
  hint?: string;
  icon?: LucideIcon;
  value?: string;
  tone?: Tone;
  isDisabled?: boolean;
  /** Replaces the chevron. */
  trailing?: ReactNode;
};

export default function ListRow({
  label,
  onPress,
  hint,
  icon,
  value,
  tone,
  isDisabled,
  trailing = <Icon glyph={ChevronRight} size={16} tone="faint" />,
  ...accessibilityProps
}: Props): ReactElement {
  return (
    <Touchable
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.row}
      {...accessibilityProps}
    >
      {icon ? <Icon glyph={icon} tone={tone} /> : null}
      <View style={styles.text}>
        <AppText tone={tone}>{label}</AppText>
        {hint ? (
          <AppText variant="caption" tone="secondary">
            {hint}
          </AppText>
        ) : null}
      </View>
      {value ? (
        <AppText variant="label" tone="secondary">
          {value}
        </AppText>
      ) : null}
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 46,
    paddingVertical: spacing.xs,
  },
  text: { flex: 1 },
});

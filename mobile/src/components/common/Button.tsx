import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { colors, radii, spacing, type Tone } from '../../theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

export type ButtonKind = 'primary' | 'secondary' | 'buy' | 'sell' | 'danger' | 'link';

type Props = {
  label: string;
  onPress: () => void;
  kind?: ButtonKind;
  icon?: LucideIcon;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** A smaller label, for a row of actions inside a card. */
  isCompact?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

const LABEL_TONES: Record<ButtonKind, Tone> = {
  primary: 'onFill',
  secondary: 'main',
  buy: 'onFill',
  sell: 'onFill',
  danger: 'down',
  link: 'gold',
};

export default function Button({
  label,
  onPress,
  kind = 'primary',
  icon,
  isDisabled = false,
  isBusy = false,
  isCompact = kind === 'link',
  accessibilityLabel,
  style,
}: Props): ReactElement {
  const tone = LABEL_TONES[kind];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, styles[kind], style]}
    >
      {isBusy ? (
        <View aria-hidden>
          <ActivityIndicator size="small" color={colors[tone]} />
        </View>
      ) : null}
      {icon && !isBusy ? <Icon glyph={icon} size={16} tone={tone} /> : null}
      <AppText
        variant={isCompact ? 'label' : 'button'}
        tone={tone}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const outlined = { backgroundColor: colors.control, borderWidth: 1, borderColor: colors.border };

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
  },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.gold },
  secondary: outlined,
  buy: { backgroundColor: colors.up },
  sell: { backgroundColor: colors.down },
  danger: outlined,
  link: { paddingHorizontal: spacing.xs },
});

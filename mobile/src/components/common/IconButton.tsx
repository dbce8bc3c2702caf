import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Tone } from '../../theme';
import Icon from './Icon';
import Touchable from './Touchable';

type Props = {
  icon: LucideIcon;
  /** Read by screen readers only. */
  label: string;
  onPress: () => void;
  tone?: Tone;
  isFilled?: boolean;
  isDisabled?: boolean;
};

export default function IconButton({
  icon,
  label,
  onPress,
  tone = 'main',
  isFilled,
  isDisabled,
}: Props): ReactElement {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Icon glyph={icon} size={20} tone={tone} isFilled={isFilled} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center' },
});

import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../theme';
import ListRow from './ListRow';

type Props = {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  hint?: string;
  icon?: LucideIcon;
  isDisabled?: boolean;
};

/** The whole row is the switch, so it is one tap target and one screen-reader element. */
export default function SwitchRow({ value, onChange, ...rowProps }: Props): ReactElement {
  const indicator = (
    <View style={[styles.track, value ? styles.trackOn : null]}>
      <View style={[styles.thumb, value ? styles.thumbOn : null]} />
    </View>
  );
  return (
    <ListRow
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={indicator}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  track: { width: 42, padding: 3, borderRadius: radii.round, backgroundColor: colors.border },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.gold },
  thumb: { width: 18, height: 18, borderRadius: radii.round, backgroundColor: colors.secondary },
  thumbOn: { backgroundColor: colors.onFill },
});

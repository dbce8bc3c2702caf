import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { TextVariant, Tone } from '../../theme';
import AppText from '../common/AppText';

type Props = {
  label: string;
  value: string;
  tone?: Tone;
  variant?: TextVariant;
  align?: 'right';
  testID?: string;
};

/** A figure under its label. */
export default function Figure({
  label,
  value,
  variant = 'label',
  align,
  ...valueProps
}: Props): ReactElement {
  return (
    <View accessible style={styles.figure}>
      <AppText variant="micro" tone="secondary" align={align}>
        {label}
      </AppText>
      <AppText variant={variant} weight="semibold" align={align} {...valueProps}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flexShrink: 1 },
});

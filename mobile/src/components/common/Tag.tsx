import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, tints } from '../../theme';
import AppText from './AppText';

type Props = { label: string; tone?: keyof typeof tints };

export default function Tag({ label, tone = 'secondary' }: Props): ReactElement {
  return (
    <View style={[styles.tag, tints[tone]]}>
      <AppText variant="micro" tone={tone}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radii.badge,
    borderWidth: 1,
  },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../theme';
import Notice from '../common/Notice';

type Props = { message: string; action: { label: string; onPress: () => void } };

/** An error over the top of the chart, which keeps its size. */
export default function FloatingNotice({ message, action }: Props): ReactElement {
  return (
    <View style={styles.frame}>
      <Notice tone="down" message={message} action={action} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    top: 0,
    left: spacing.sm,
    right: spacing.sm,
    zIndex: 2,
    borderRadius: radii.card,
    backgroundColor: colors.page,
  },
});

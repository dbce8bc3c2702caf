import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing } from '../../theme';

type Props = ViewProps & { gap?: keyof typeof spacing; isSpread?: boolean; isWrapping?: boolean };

/** Lays its children out horizontally, centred on one line. */
export default function Row({
  gap = 'sm',
  isSpread,
  isWrapping,
  style,
  ...viewProps
}: Props): ReactElement {
  return (
    <View
      style={[
        styles.row,
        { columnGap: spacing[gap] },
        isSpread ? styles.spread : null,
        isWrapping ? styles.wrapping : null,
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrapping: { flexWrap: 'wrap', rowGap: spacing.xs },
});

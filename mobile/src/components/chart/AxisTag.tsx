import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../common/AppText';

export type AxisTagProps = {
  plotWidth: number;
  axisWidth: number;
  color: string;
  testID?: string;
  children: ReactNode;
};

/** A price on the axis. Its parent must have `markerStyles.anchor`. */
export default function AxisTag({
  plotWidth,
  axisWidth,
  color,
  testID,
  children,
}: AxisTagProps): ReactElement {
  return (
    <AppText
      testID={testID}
      variant="micro"
      weight="semibold"
      tone="onFill"
      align="center"
      style={[styles.tag, { left: plotWidth, width: axisWidth, backgroundColor: color }]}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  tag: { position: 'absolute', paddingVertical: 1, borderRadius: 4 },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../common/AppText';
import DashedLine from './DashedLine';

type Props = {
  plotWidth: number;
  axisWidth: number;
  color: string;
  /** Where the line starts. */
  left?: number;
  testID?: string;
  children: ReactNode;
};

/** A dashed line that ends in a tag on the price axis. Its parent must have `markerStyles.anchor`. */
export default function PriceMarker({
  plotWidth,
  axisWidth,
  color,
  left = 0,
  testID,
  children,
}: Props): ReactElement {
  return (
    <>
      <DashedLine left={left} right={plotWidth} color={color} />
      <AppText
        testID={testID}
        variant="micro"
        weight="semibold"
        tone="onFill"
        align="center"
        style={[markerStyles.tag, { left: plotWidth, width: axisWidth, backgroundColor: color }]}
      >
        {children}
      </AppText>
    </>
  );
}

export const markerStyles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: 1,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  tag: { position: 'absolute', paddingVertical: 1, borderRadius: 4 },
});

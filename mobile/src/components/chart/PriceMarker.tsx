import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import AxisTag, { type AxisTagProps } from './AxisTag';
import DashedLine from './DashedLine';

/** A dashed line that ends in a tag on the price axis. Its parent must have `markerStyles.anchor`. */
export default function PriceMarker(props: AxisTagProps): ReactElement {
  return (
    <>
      <DashedLine left={0} right={props.plotWidth} color={props.color} />
      <AxisTag {...props} />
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
});

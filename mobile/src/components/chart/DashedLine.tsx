import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

type Props = { width: number; color: string };

/** A horizontal line. A dashed border on one side of a view does not render alike on both platforms. */
export default function DashedLine({ width, color }: Props): ReactElement {
  return (
    <Svg width={width} height={1}>
      <Path d={`M0 0.5h${width}`} stroke={color} strokeDasharray="4 3" />
    </Svg>
  );
}

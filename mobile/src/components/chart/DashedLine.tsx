import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

type Props = { left: number; right: number; color: string };

/** A horizontal line. A dashed border on one side of a view does not render alike on both platforms. */
export default function DashedLine({ left, right, color }: Props): ReactElement {
  return (
    <Svg width={right} height={1}>
      <Path d={`M${left} 0.5H${right}`} stroke={color} strokeDasharray="4 3" />
    </Svg>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors } from '../../theme';
import { BRAND_MARK } from '../../theme/brandMark';

type Props = { size: number };

export default function BrandMark({ size }: Props): ReactElement {
  const { viewBoxSize, leavesPath, wavesPath, waveStrokeWidth } = BRAND_MARK;
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${viewBoxSize} ${viewBoxSize}`}>
        <Path d={leavesPath} fill={colors.gold} />
        <Path
          d={wavesPath}
          fill="none"
          stroke={colors.gold}
          strokeWidth={waveStrokeWidth}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}

import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Drawing } from '../../chart/tile';

type Props = { drawing: Drawing };

function DrawingSvg({ drawing: { box, viewBox, shapes, strokeWidth } }: Props): ReactElement {
  return (
    <Svg
      width={box.width}
      height={box.height}
      viewBox={viewBox}
      preserveAspectRatio="none"
      style={[styles.svg, { left: box.left, top: box.top }]}
    >
      {shapes.map(({ path, color, paint, opacity }, index) =>
        paint === 'fill' ? (
          <Path key={index} d={path} fill={color} fillOpacity={opacity} />
        ) : (
          <Path key={index} d={path} fill="none" stroke={color} strokeWidth={strokeWidth} />
        ),
      )}
    </Svg>
  );
}

export default memo(DrawingSvg);

const styles = StyleSheet.create({
  svg: { position: 'absolute' },
});

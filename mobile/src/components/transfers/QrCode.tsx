import createQrCode from 'qrcode-generator';
import { type ReactElement, type Ref, useDeferredValue, useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

type Props = {
  text: string;
  size: number;
  /** Read by screen readers only. */
  label: string;
  ref?: Ref<Svg>;
};

/** The blank border that the QR standard requires, in modules. */
const QUIET_ZONE = 4;

/** Black on white whatever the theme, because bank scanners do not read an inverted code. */
export default function QrCode({ text, size, label, ref }: Props): ReactElement {
  // Encoding tries eight masks, which would delay each keystroke of the amount.
  const deferredText = useDeferredValue(text);
  const { path, sideLength } = useMemo(() => buildQrPath(deferredText), [deferredText]);
  return (
    <View accessible role="img" aria-label={label}>
      <Svg ref={ref} width={size} height={size} viewBox={`0 0 ${sideLength} ${sideLength}`}>
        <Rect width={sideLength} height={sideLength} fill="white" />
        <Path d={path} fill="black" />
      </Svg>
    </View>
  );
}

function buildQrPath(text: string): { path: string; sideLength: number } {
  const qrCode = createQrCode(0, 'M');
  qrCode.addData(text);
  qrCode.make();
  const moduleCount = qrCode.getModuleCount();
  let path = '';
  for (let row = 0; row < moduleCount; row += 1) {
    for (let column = 0; column < moduleCount; column += 1) {
      if (qrCode.isDark(row, column)) {
        path += `M${column + QUIET_ZONE} ${row + QUIET_ZONE}h1v1h-1z`;
      }
    }
  }
  return { path, sideLength: moduleCount + 2 * QUIET_ZONE };
}

import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { colors, ICON_STROKE_WIDTH, type Tone } from '../../theme';

type Props = { glyph: LucideIcon; size?: number; tone?: Tone; isFilled?: boolean };

/** A decorative icon. Import glyphs one by one, as `lucide-react-native/icons/star`: the barrel adds 1.9 MB. */
export default function Icon({
  glyph: Glyph,
  size = 18,
  tone = 'secondary',
  isFilled = false,
}: Props): ReactElement {
  return (
    <View aria-hidden>
      <Glyph
        size={size}
        color={colors[tone]}
        fill={isFilled ? colors[tone] : 'none'}
        strokeWidth={ICON_STROKE_WIDTH}
      />
    </View>
  );
}

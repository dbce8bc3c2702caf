import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import {
  colors,
  fonts,
  type FontWeight,
  MAX_FONT_SCALE,
  textStyles,
  type TextVariant,
  type Tone,
} from '../../theme';

type Props = TextProps & {
  variant?: TextVariant;
  tone?: Tone;
  weight?: FontWeight;
  align?: 'center' | 'right';
};

export default function AppText({
  variant = 'body',
  tone = 'main',
  weight,
  align,
  style,
  ...textProps
}: Props): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        textStyles[variant],
        { color: colors[tone], textAlign: align },
        weight ? { fontFamily: fonts[weight] } : null,
        style,
      ]}
      {...textProps}
    />
  );
}

import { StyleSheet } from 'react-native';

/** Each name is both the file's base name, which Android needs, and its PostScript name, which iOS needs. */
export const fonts = {
  regular: 'IBMPlexSans-Regular',
  medium: 'IBMPlexSans-Medium',
  semibold: 'IBMPlexSans-SemiBold',
  bold: 'IBMPlexSans-Bold',
} as const;

export type FontWeight = keyof typeof fonts;

export const textStyles = StyleSheet.create({
  display: { fontFamily: fonts.semibold, fontSize: 28, lineHeight: 36 },
  title: { fontFamily: fonts.semibold, fontSize: 22, lineHeight: 30 },
  header: { fontFamily: fonts.semibold, fontSize: 18, lineHeight: 24 },
  section: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  button: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 20 },
  price: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 17 },
  micro: { fontFamily: fonts.medium, fontSize: 11, lineHeight: 15 },
});

export type TextVariant = keyof typeof textStyles;

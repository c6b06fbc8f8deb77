import type { TextStyle } from 'react-native';

/** One family per weight, because Android does not select a weight of a font loaded at run time. */
export const fontFamilies = {
  regular: 'Inter_400Regular',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const typography = {
  display: { fontFamily: fontFamilies.bold, fontSize: 44, lineHeight: 52, letterSpacing: -1.4 },
  title: { fontFamily: fontFamilies.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.7 },
  heading: { fontFamily: fontFamilies.bold, fontSize: 21, lineHeight: 26, letterSpacing: -0.4 },
  subheading: { fontFamily: fontFamilies.semiBold, fontSize: 17, lineHeight: 23, letterSpacing: -0.25 },
  label: { fontFamily: fontFamilies.semiBold, fontSize: 16, lineHeight: 22, letterSpacing: -0.2 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 23, letterSpacing: -0.1 },
  captionStrong: { fontFamily: fontFamilies.semiBold, fontSize: 14, lineHeight: 19, letterSpacing: -0.1 },
  caption: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 19, letterSpacing: -0.05 },
  badge: { fontFamily: fontFamilies.semiBold, fontSize: 12, lineHeight: 16, letterSpacing: 0 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

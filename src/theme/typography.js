import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_600SemiBold } from '@expo-google-fonts/manrope/600SemiBold';
import { Manrope_700Bold } from '@expo-google-fonts/manrope/700Bold';
import { Manrope_800ExtraBold } from '@expo-google-fonts/manrope/800ExtraBold';

export const fontAssets = {
  Manrope_500Medium,
  Manrope_600SemiBold,
  Manrope_700Bold,
  Manrope_800ExtraBold,
};

export const fonts = {
  medium: 'Manrope_500Medium',
  semiBold: 'Manrope_600SemiBold',
  bold: 'Manrope_700Bold',
  extraBold: 'Manrope_800ExtraBold',
};

export const typography = {
  hero: { fontFamily: fonts.extraBold, fontSize: 34, lineHeight: 42, letterSpacing: -0.5 },
  title: { fontFamily: fonts.extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.4 },
  heading: { fontFamily: fonts.extraBold, fontSize: 23, lineHeight: 30, letterSpacing: -0.4 },
  section: { fontFamily: fonts.extraBold, fontSize: 19, lineHeight: 26, letterSpacing: -0.2 },
  cardTitle: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  article: { fontFamily: fonts.medium, fontSize: 17, lineHeight: 27 },
  body: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16 },
  input: { fontFamily: fonts.medium, fontSize: 16 },
};

/** PostScript names: iOS resolves a font by this name, and Android by the identical file name. */
export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  extraBold: 'Inter-ExtraBold',
};

const createTextStyle = (
  fontFamily,
  fontSize,
  lineHeight,
  letterSpacing = 0,
) => ({
  fontFamily,
  fontSize,
  lineHeight,
  letterSpacing,
});

export const typography = {
  display: createTextStyle(fonts.extraBold, 44, 52, -1.4),
  headline: createTextStyle(fonts.extraBold, 28, 34, -0.8),
  title: createTextStyle(fonts.bold, 20, 26, -0.4),
  heading: createTextStyle(fonts.bold, 17, 22, -0.3),
  body: createTextStyle(fonts.regular, 15, 20, -0.1),
  bodyStrong: createTextStyle(fonts.semiBold, 15, 20, -0.1),
  caption: createTextStyle(fonts.regular, 13, 18),
  captionStrong: createTextStyle(fonts.semiBold, 13, 18),
  label: createTextStyle(fonts.semiBold, 12, 16),
  labelSmall: createTextStyle(fonts.medium, 11, 14),
  labelSmallStrong: createTextStyle(fonts.semiBold, 11, 14),
  /** No lineHeight: it shifts the text of a single-line TextInput on iOS. */
  input: { fontFamily: fonts.medium, fontSize: 15 },
};

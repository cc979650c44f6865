export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { sm: 10, md: 16, lg: 22, header: 32, pill: 999 } as const;
/** The least height and width of anything that can be tapped. */
export const TARGET = 44;

export const fonts = {
  regular: 'Pretendard-Regular',
  semibold: 'Pretendard-SemiBold',
  heavy: 'Pretendard-ExtraBold',
} as const;

/** Large styles grow less than body text does, as on both systems. */
export const typeScale = {
  giant: { font: fonts.heavy, size: 76, line: 88, maxScale: 1 },
  display: { font: fonts.heavy, size: 28, line: 36, maxScale: 1.4 },
  title: { font: fonts.heavy, size: 22, line: 29, maxScale: 1.6 },
  heading: { font: fonts.heavy, size: 17, line: 23, maxScale: 1.9 },
  strong: { font: fonts.semibold, size: 16, line: 22, maxScale: 2 },
  body: { font: fonts.regular, size: 15, line: 22, maxScale: 2 },
  label: { font: fonts.semibold, size: 14, line: 19, maxScale: 2 },
  caption: { font: fonts.regular, size: 13, line: 18, maxScale: 2 },
  small: { font: fonts.semibold, size: 12, line: 16, maxScale: 2 },
  tiny: { font: fonts.semibold, size: 10, line: 12, maxScale: 2 },
} as const;
export type TextVariant = keyof typeof typeScale;

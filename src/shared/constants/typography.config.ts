/** Named after their files in assets/fonts, which is how Android finds them. */
export const fonts = {
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  extraBold: 'Inter-ExtraBold',
} as const;

const face = (fontFamily: string, fontSize: number, lineHeight: number) => ({
  fontFamily,
  fontSize,
  lineHeight,
});

export const typeScale = {
  greeting: face(fonts.extraBold, 28, 34),
  header: face(fonts.bold, 18, 24),
  cardTitle: face(fonts.bold, 16, 22),
  rowTitle: face(fonts.semiBold, 15, 20),
  /** Below 16, a phone's browser zooms in on a focused field. */
  input: face(fonts.regular, 16, 22),
  body: face(fonts.regular, 14, 20),
  strong: face(fonts.semiBold, 14, 20),
  label: face(fonts.semiBold, 13, 18),
  meta: face(fonts.regular, 12, 16),
  tag: face(fonts.semiBold, 11, 14),
  tab: face(fonts.semiBold, 10, 14),
};

const LINE_HEIGHT_RATIO = 1.35;

const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

function createTextStyle(fontSize: number, fontFamily: string) {
  return { fontSize, fontFamily, lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIO) };
}

export const typography = {
  display: createTextStyle(34, fontFamilies.bold),
  heading: createTextStyle(24, fontFamilies.bold),
  subheading: createTextStyle(20, fontFamilies.bold),
  title: createTextStyle(17, fontFamilies.bold),
  button: createTextStyle(17, fontFamilies.semibold),
  row: createTextStyle(16, fontFamilies.semibold),
  body: createTextStyle(16, fontFamilies.regular),
  label: createTextStyle(14, fontFamilies.semibold),
  secondary: createTextStyle(14, fontFamilies.regular),
  pill: createTextStyle(13, fontFamilies.semibold),
  caption: createTextStyle(13, fontFamilies.medium),
  section: createTextStyle(12, fontFamilies.semibold),
};

export type TextVariant = keyof typeof typography;

/**
 * Headings stop growing at about 50 dp, the size that body text reaches at the largest system
 * setting. The platforms' own type ramps flatten in the same way.
 */
export const maxFontScales: Partial<Record<TextVariant, number>> = {
  display: 1.5,
  heading: 2.1,
  subheading: 2.5,
  title: 2.8,
};

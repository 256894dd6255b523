export const colors = {
  backgroundTop: '#11231D',
  background: '#0B1512',
  card: '#152721',
  raised: '#1D362E',
  line: '#2C4D42',
  text: '#E9F5F0',
  muted: '#9DB8AE',
  mint: '#7BE0B8',
  mintEdge: '#3FA37E',
  onMint: '#06231A',
  mintWash: '#1B4435',
  amber: '#F2C078',
  amberWash: '#33362A',
  error: '#F4A593',
  errorWash: '#38332E',
  sky: '#8EC9F0',
  skyWash: '#243C40',
  lilac: '#C3B2F0',
  lilacWash: '#2F3742',
};

export const fonts = {
  heading: 'Lexend_600SemiBold',
  title: 'Lexend_400Regular',
  body: 'PlusJakartaSans_400Regular',
  strong: 'PlusJakartaSans_700Bold',
};

export const fontSizes = {
  caption: 13,
  small: 14,
  body: 16,
  title: 18,
  button: 19,
  heading: 22,
  prompt: 24,
  key: 28,
  display: 32,
  brand: 40,
  sum: 44,
  score: 64,
};

/** How far text follows the phone's text size where it is large already, or has no more room. */
export const FITTED_FONT_SCALE = 1.3;

/** Small text may double. Larger text grows less, so that a word still fits across a phone. */
export const mostFontScale = (fontSize) =>
  Math.min(2, Math.max(FITTED_FONT_SCALE, fontSizes.key / fontSize));

export const space = { xxs: 2, xs: 4, tight: 6, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 };

export const radii = { chip: 12, button: 16, card: 20, round: 999 };

export const sizes = {
  target: 48,
  button: 58,
  field: 56,
  header: 64,
  badge: 40,
  icon: 24,
  smallIcon: 18,
  border: 2,
  lip: 6,
  childColumn: 480,
  readingColumn: 560,
  parentColumn: 900,
  tabletWidth: 720,
};

/** A color with the wash that it is drawn on, for chips, notices, badges and avatars. */
export const tones = {
  mint: { ink: colors.mint, wash: colors.mintWash },
  amber: { ink: colors.amber, wash: colors.amberWash },
  error: { ink: colors.error, wash: colors.errorWash },
  sky: { ink: colors.sky, wash: colors.skyWash },
  lilac: { ink: colors.lilac, wash: colors.lilacWash },
  muted: { ink: colors.muted, wash: colors.raised },
};

export const opacity = { pressed: 0.6, disabled: 0.4 };

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADIUS = { tile: 12, card: 20, sheet: 32, pill: 999 };
/** The smallest target in Apple's Human Interface Guidelines, in points. */
export const TOUCH_TARGET = 44;

export const FONTS = { regular: 'Inter_400Regular', semibold: 'Inter_600SemiBold', heading: 'Outfit_700Bold' };

export const TYPOGRAPHY = {
  display: { fontFamily: FONTS.heading, fontSize: 30, lineHeight: 36, letterSpacing: -0.6 },
  title: { fontFamily: FONTS.heading, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  heading: { fontFamily: FONTS.heading, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  label: { fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 18 },
};

/** `tints` are backgrounds for each tone, and `inks` are its text colours, at a contrast of 4.5:1 or more. */
export const PALETTES = {
  dark: {
    page: '#08060F',
    pageGlow: '#1A0A2E',
    card: 'rgba(255,255,255,0.055)',
    surface: '#171127',
    raised: '#2B2144',
    field: 'rgba(255,255,255,0.07)',
    hairline: 'rgba(255,255,255,0.08)',
    outline: 'rgba(255,255,255,0.36)',
    track: 'rgba(255,255,255,0.18)',
    scrim: 'rgba(4,2,10,0.72)',
    tabBar: '#0D0A18',
    text: '#F8F8F8',
    textSecondary: 'rgba(248,248,248,0.55)',
    brand: '#C084FC',
    accent: '#FB923C',
    good: '#34D399',
    warning: '#FBBF24',
    bad: '#F87171',
    buttonGradient: ['#6B21A8', '#9333EA'],
    selected: '#9333EA',
    onButton: '#FFFFFF',
    glow: 'rgba(147,51,234,0.42)',
    shadow: 'rgba(0,0,0,0.5)',
    tints: {
      brand: 'rgba(192,132,252,0.14)',
      accent: 'rgba(251,146,60,0.14)',
      good: 'rgba(52,211,153,0.13)',
      warning: 'rgba(251,191,36,0.13)',
      bad: 'rgba(248,113,113,0.13)',
      neutral: 'rgba(255,255,255,0.08)',
    },
    inks: {
      brand: '#C084FC',
      accent: '#FB923C',
      good: '#34D399',
      warning: '#FBBF24',
      bad: '#F87171',
      neutral: '#C9C5D4',
    },
  },
  light: {
    page: '#F4F2FF',
    pageGlow: '#DDD6FE',
    card: '#FFFFFF',
    surface: '#F8F7FF',
    raised: '#FFFFFF',
    field: 'rgba(124,58,237,0.07)',
    hairline: 'rgba(124,58,237,0.12)',
    outline: '#8B82AD',
    track: 'rgba(76,29,149,0.18)',
    scrim: 'rgba(13,11,30,0.5)',
    tabBar: '#FFFFFF',
    text: '#0D0B1E',
    textSecondary: '#4A3F70',
    brand: '#7C3AED',
    accent: '#0891B2',
    good: '#059669',
    warning: '#B45309',
    bad: '#DC2626',
    buttonGradient: ['#4C1D95', '#7C3AED'],
    selected: '#7C3AED',
    onButton: '#FFFFFF',
    glow: 'rgba(124,58,237,0.3)',
    shadow: 'rgba(46,16,101,0.18)',
    tints: {
      brand: 'rgba(124,58,237,0.11)',
      accent: '#DDF4F9',
      good: '#DCF6EA',
      warning: '#FEF1D6',
      bad: '#FDE6E6',
      neutral: '#ECEAF5',
    },
    inks: {
      brand: '#6423CE',
      accent: '#155E75',
      good: '#066649',
      warning: '#92400E',
      bad: '#B01B1B',
      neutral: '#4A3F70',
    },
  },
};

export function getTextColor(colors, tone) {
  if (tone === 'primary') return colors.text;
  if (tone === 'secondary') return colors.textSecondary;
  if (tone === 'onButton') return colors.onButton;
  return colors.inks[tone];
}

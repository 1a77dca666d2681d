const LIGHT_COLORS = {
  background: '#FFFFFF',
  surface: '#F5F5F5',
  card: '#FFFFFF',
  cardSurface: '#F5F5F5',
  border: '#E0E0E0',
  text: '#000000',
  secondary: '#666666',
  accent: '#0066D6',
  danger: '#C4241B',
  success: '#1B7A3D',
  successSurface: '#E9F6EE',
  caution: '#8A4B00',
  cautionSurface: '#FFF4E0',
  tabBarTint: 'rgba(255, 255, 255, 0.82)',
  backdrop: 'rgba(0, 0, 0, 0.5)',
  // The fills are the same in both themes: white text needs them for a 4.5:1 contrast ratio.
  accentFill: '#0066D6',
  dangerFill: '#C4241B',
  onFill: '#FFFFFF',
  bandA: '#1D4F9F',
  bandB: '#1B7A3D',
  bandC: '#B45309',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  ...LIGHT_COLORS,
  background: '#000000',
  surface: '#1C1C1E',
  card: '#1C1C1E',
  cardSurface: '#2C2C2E',
  border: '#38383A',
  text: '#FFFFFF',
  secondary: '#ABABAB',
  accent: '#0A84FF',
  danger: '#FF453A',
  success: '#4CD26B',
  successSurface: '#0E2A17',
  caution: '#FFB340',
  cautionSurface: '#2E2008',
  tabBarTint: 'rgba(0, 0, 0, 0.82)',
  backdrop: 'rgba(0, 0, 0, 0.7)',
  bandA: '#6FA3F5',
  bandB: '#4CD26B',
  bandC: '#F59E42',
};

export const THEMES = {
  light: { isDark: false, colors: LIGHT_COLORS },
  dark: { isDark: true, colors: DARK_COLORS },
};

/** The grade badge imitates a printed card, so it does not follow the theme. */
export const BADGE_COLORS = {
  background: '#FFFFFF',
  text: '#1C1C1E',
  A: LIGHT_COLORS.bandA,
  B: LIGHT_COLORS.bandB,
  C: LIGHT_COLORS.bandC,
  closed: LIGHT_COLORS.dangerFill,
};

export const TYPOGRAPHY = {
  title: { fontSize: 28, lineHeight: 34, fontWeight: '700' },
  name: { fontSize: 20, lineHeight: 25, fontWeight: '700' },
  section: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  rowTitle: { fontSize: 16, lineHeight: 21, fontWeight: '600' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  bodyStrong: { fontSize: 15, lineHeight: 21, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  compactTab: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
} as const;

/** Mobile Safari zooms the page when a focused input has a smaller font. */
export const INPUT_FONT_SIZE = 16;

/** Limits enlarged text that stays on screen, so that it leaves room for the content. */
export const PINNED_MAX_FONT_SCALE = 2;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const RADIUS = { tag: 4, control: 8, card: 12, chip: 16, group: 20 } as const;

export const LAYOUT = {
  touchTarget: 44,
  buttonHeight: 48,
  swipeActionWidth: 72,
  listPaneWidth: 420,
  sheetMaxWidth: 480,
  splitViewMinWidth: 768,
  tabletMinSide: 500,
  unwrappedMinWidth: 375,
  unstackedMinWidth: 280,
} as const;

/** The style of a centered column of readable width. */
export const CONTENT_COLUMN = {
  alignSelf: 'center',
  width: '100%',
  maxWidth: 680,
} as const;

export const CARD_SHADOW = '0 2px 14px rgba(0, 0, 0, 0.1)';
export const PRESSED_OPACITY = 0.55;
export const DIMMED_OPACITY = 0.25;
export const TRANSITION_MS = 200;

import type { TextStyle, ViewStyle } from 'react-native';

export const LIGHT_COLORS = {
  background: '#FAF7F2',
  surface: '#FFFFFF',
  surfaceMuted: '#F0EBE3',
  /** The selected part of a control that lies on `surfaceMuted`. */
  surfaceRaised: '#FFFFFF',
  border: '#E4DDD2',
  text: '#1D1A16',
  textMuted: '#6A6257',
  accent: '#B5400C',
  /** Content on a fill of `accent`, `positive` or `danger`. */
  onAccent: '#FFFFFF',
  accentMuted: '#FCE9DC',
  accentCard: '#FCE9DC',
  accentCardBorder: '#FCE9DC',
  positive: '#17703F',
  positiveMuted: '#DFF2E6',
  danger: '#B0124A',
  dangerMuted: '#FBE3EB',
  backdrop: 'rgba(29, 26, 22, 0.45)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  background: '#12100E',
  surface: '#1D1A17',
  surfaceMuted: '#292521',
  surfaceRaised: '#453F37',
  border: '#35302A',
  text: '#F5F0E8',
  textMuted: '#A99F92',
  accent: '#FFB04A',
  onAccent: '#1F1300',
  accentMuted: '#3A2A13',
  // A large area of dark amber looks brown, so the card has an amber outline instead.
  accentCard: '#1D1A17',
  accentCardBorder: '#B57D33',
  positive: '#6FD69B',
  positiveMuted: '#16301F',
  danger: '#FF8FA8',
  dangerMuted: '#3D1A24',
  backdrop: 'rgba(0, 0, 0, 0.6)',
};

/** The tinted fill and its content color, for banners, badges and state illustrations. */
export const TONE_COLORS = {
  neutral: { fill: 'surfaceMuted', content: 'textMuted' },
  accent: { fill: 'accentMuted', content: 'accent' },
  positive: { fill: 'positiveMuted', content: 'positive' },
  danger: { fill: 'dangerMuted', content: 'danger' },
} as const satisfies Record<string, { fill: ColorName; content: ColorName }>;

export type Tone = keyof typeof TONE_COLORS;

/** Each fill keeps a contrast above 4.5 with `text`, in both themes. */
export const AVATAR_COLORS = {
  text: '#FFFFFF',
  fills: [
    '#55702A',
    '#A63A5B',
    '#24706F',
    '#8A4A9E',
    '#A8531A',
    '#3A5BA9',
    '#7A6200',
    '#5B4FC4',
    '#B3261E',
    '#1F7A3D',
    '#5F6368',
    '#0B6A94',
  ],
} as const;

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export const RADIUS = { badge: 12, field: 14, button: 16, card: 20, sheet: 28, pill: 999 } as const;
export const SCREEN_MARGIN = 20;
export const MIN_TOUCH_SIZE = 44;
export const MAX_CONTENT_WIDTH = 680;
/** A tablet's shorter side has at least this many points. */
export const MIN_TABLET_SIDE = 600;

/** Centers a block and limits its width on a tablet. */
export const READABLE_WIDTH = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
} as const satisfies ViewStyle;

/** The `boxShadow` of toolbars, toasts and dialogs that float over content. */
export const FLOATING_SHADOW = '0 6px 24px rgba(0, 0, 0, 0.18)';

/** iOS scales text up to 357%, where the fixed headers alone would fill a phone. */
export const FONT_SCALE_LIMIT = 2;

/** Limits system text scaling in controls whose size cannot grow, such as badges and bars. */
export const COMPACT_FONT_SCALE_LIMIT = 1.3;

/** One family per weight: Android does not select a runtime-loaded font by `fontWeight`. */
export const FONT_FAMILIES = {
  display: 'BricolageGrotesque_700Bold',
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  monospace: 'JetBrainsMono_400Regular',
} as const;

export const TEXT_PRESETS = {
  largeTitle: { fontFamily: FONT_FAMILIES.display, fontSize: 32, lineHeight: 38, letterSpacing: -0.5 },
  title: { fontFamily: FONT_FAMILIES.display, fontSize: 22, lineHeight: 28, letterSpacing: -0.2 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: FONT_FAMILIES.semibold, fontSize: 16, lineHeight: 22 },
  secondary: { fontFamily: FONT_FAMILIES.regular, fontSize: 14, lineHeight: 20 },
  secondaryStrong: { fontFamily: FONT_FAMILIES.semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONT_FAMILIES.medium, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: FONT_FAMILIES.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
  chord: { fontFamily: FONT_FAMILIES.bold, fontSize: 16, lineHeight: 22 },
  monospace: { fontFamily: FONT_FAMILIES.monospace, fontSize: 14, lineHeight: 22 },
} as const satisfies Record<string, TextStyle>;

export type TextPreset = keyof typeof TEXT_PRESETS;

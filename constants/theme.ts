import type { TextStyle } from 'react-native';

export const brandColors = { background: '#1b5280', ring: '#5ba3e0', foreground: '#ffffff' };

// The camera and the photo viewer are dark in both themes.
const mediaColors = {
  mediaBackground: '#000000',
  onMedia: '#ffffff',
  mediaControl: 'rgba(0, 0, 0, 0.7)',
};

const lightColors = {
  ...mediaColors,
  background: '#f3f4f6',
  surface: '#ffffff',
  border: '#e5e7eb',
  text: '#1f2937',
  textSecondary: '#434c5a',
  inputBorder: '#6b7280',
  primary: '#1b5280',
  onPrimary: '#ffffff',
  accent: '#2e78b7',
  primaryTint: '#e8eefc',
  timerCard: '#1b5280',
  onTimerCard: '#ffffff',
  timerCardButton: '#123b5e',
  chartWork: '#7db4e6',
  chartMachine: '#1b5280',
  success: '#064e3b',
  successTint: '#d1fae5',
  successAccent: '#059669',
  warning: '#78350f',
  warningTint: '#fff3c4',
  warningAccent: '#c2620a',
  error: '#7f1d1d',
  errorTint: '#fee2e2',
  errorAccent: '#dc2626',
  scrim: 'rgba(15, 20, 25, 0.55)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

const darkColors: Colors = {
  ...mediaColors,
  background: '#0f1419',
  surface: '#1b232c',
  border: '#2f3b47',
  text: '#ecedee',
  textSecondary: '#b4bec8',
  inputBorder: '#8b98a5',
  primary: '#9ccbf5',
  onPrimary: '#0f1419',
  accent: '#5ba3e0',
  primaryTint: '#1d3550',
  timerCard: '#17436a',
  onTimerCard: '#ffffff',
  timerCardButton: '#0f2e4a',
  chartWork: '#3f7fb8',
  chartMachine: '#c4e0fa',
  success: '#86efac',
  successTint: '#12362a',
  successAccent: '#34d399',
  warning: '#fcd34d',
  warningTint: '#3d2f0d',
  warningAccent: '#f59e0b',
  error: '#fcb4b4',
  errorTint: '#471a1a',
  errorAccent: '#f87171',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'error';

/** Color tokens per tone: `foreground` is text on `background`; `accent` is for bars and borders. */
export const toneColors = {
  neutral: { foreground: 'text', background: 'border', accent: 'inputBorder' },
  primary: { foreground: 'primary', background: 'primaryTint', accent: 'accent' },
  success: { foreground: 'success', background: 'successTint', accent: 'successAccent' },
  warning: { foreground: 'warning', background: 'warningTint', accent: 'warningAccent' },
  error: { foreground: 'error', background: 'errorTint', accent: 'errorAccent' },
} as const satisfies Record<Tone, Record<string, ColorName>>;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const radius = { card: 12, input: 10, sheet: 20, full: 999 } as const;
export const touchTarget = { minimum: 48, primary: 56 } as const;

/** Font scale cap for headers, tabs and large figures, which cannot wrap. */
export const COMPACT_MAX_FONT_SCALE = 1.3;

/** Beyond this, a long German compound no longer fits on one line of a list row. */
export const ROW_TITLE_MAX_FONT_SCALE = 1.75;

export const typography = {
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  small: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '700' },
  title: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  timer: { fontSize: 44, lineHeight: 52, fontWeight: '700' },
} as const satisfies Record<string, TextStyle>;

export type Theme = {
  isDark: boolean;
  colors: Colors;
  shadows: { card: string; floating: string };
};

export const lightTheme: Theme = {
  isDark: false,
  colors: lightColors,
  shadows: {
    card: '0 1px 3px rgba(15, 20, 25, 0.08)',
    floating: '0 4px 12px rgba(15, 20, 25, 0.25)',
  },
};

export const darkTheme: Theme = {
  isDark: true,
  colors: darkColors,
  shadows: { card: '0 1px 3px rgba(0, 0, 0, 0.4)', floating: '0 4px 12px rgba(0, 0, 0, 0.6)' },
};

import type { ColorName } from '@/constants/theme';

export type ButtonVariant =
  | 'primary'
  | 'secondary'
  | 'danger'
  | 'emergency'
  | 'text'
  | 'surface'
  | 'media'
  | 'timerPrimary'
  | 'timerSecondary';

export const buttonColors: Record<
  ButtonVariant,
  { foreground: ColorName; background?: ColorName }
> = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  secondary: { foreground: 'primary', background: 'primaryTint' },
  danger: { foreground: 'error', background: 'errorTint' },
  emergency: { foreground: 'onPrimary', background: 'error' },
  text: { foreground: 'primary' },
  surface: { foreground: 'text', background: 'surface' },
  media: { foreground: 'onMedia', background: 'mediaControl' },
  timerPrimary: { foreground: 'timerCard', background: 'onTimerCard' },
  timerSecondary: { foreground: 'onTimerCard', background: 'timerCardButton' },
};

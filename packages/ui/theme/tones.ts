import type { ColorName } from './colors';

export type Tone = 'neutral' | 'primary' | 'warning' | 'danger';

export const toneColors: Record<Tone, { background: ColorName; foreground: ColorName }> = {
  neutral: { background: 'surfaceMuted', foreground: 'text' },
  primary: { background: 'primarySoft', foreground: 'primary' },
  warning: { background: 'warningSoft', foreground: 'warning' },
  danger: { background: 'dangerSoft', foreground: 'danger' },
};

import type { ColorName } from './colors';

/** Text and background pairs. `primary` also marks the theoretical value. */
export const TONES = {
  neutral: { content: 'textMuted', background: 'surfaceMuted' },
  primary: { content: 'primary', background: 'primarySoft' },
  estimate: { content: 'estimate', background: 'estimateSoft' },
  observed: { content: 'observed', background: 'observedSoft' },
  danger: { content: 'danger', background: 'dangerSoft' },
  info: { content: 'text', background: 'infoSoft' },
} satisfies Record<string, { content: ColorName; background: ColorName }>;

export type Tone = keyof typeof TONES;

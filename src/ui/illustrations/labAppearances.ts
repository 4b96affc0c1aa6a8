import type { ColorName } from '../theme/colors';
import type { IllustrationName } from './Illustration';

/** Keyed by labType. */
export const LAB_APPEARANCES = {
  binary: { illustration: 'coins', background: 'estimateSoft' },
  die: { illustration: 'die', background: 'primarySoft' },
  twoDice: { illustration: 'twoDice', background: 'observedSoft' },
  cards: { illustration: 'cards', background: 'infoSoft' },
  ballBag: { illustration: 'balls', background: 'dangerSoft' },
  weighted: { illustration: 'spinner', background: 'primarySoft' },
  roulette: { illustration: 'wheel', background: 'dangerSoft' },
} satisfies Record<string, { illustration: IllustrationName; background: ColorName }>;

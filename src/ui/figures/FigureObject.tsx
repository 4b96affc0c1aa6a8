import type { ReactElement } from 'react';
import { Ball } from '../illustrations/Ball';
import { Coin } from '../illustrations/Coin';
import { Die } from '../illustrations/Die';
import { PlayingCard, type SuitName } from '../illustrations/PlayingCard';
import type { ObjectColorName } from '../theme/colors';

const COINS = {
  heads: { letter: 'H', color: 'indigo' },
  tails: { letter: 'T', color: 'teal' },
} as const;

const BALLS = {
  red: { letter: 'R', color: 'red' },
  blue: { letter: 'B', color: 'blue' },
  green: { letter: 'G', color: 'green' },
  yellow: { letter: 'Y', color: 'amber' },
} as const;

export type ObjectDefinition =
  | { kind: 'die'; face: number; color: ObjectColorName }
  | { kind: 'coin'; side: keyof typeof COINS }
  | { kind: 'ball'; color: keyof typeof BALLS }
  | { kind: 'card'; rank: string; suit: SuitName };

interface FigureObjectProps {
  object: ObjectDefinition;
  width: number;
}

export function FigureObject({ object, width }: FigureObjectProps): ReactElement {
  switch (object.kind) {
    case 'die':
      return <Die face={object.face} color={object.color} size={width} />;
    case 'coin':
      return <Coin {...COINS[object.side]} size={width} />;
    case 'ball':
      return <Ball {...BALLS[object.color]} size={width} />;
    case 'card':
      return <PlayingCard rank={object.rank} suit={object.suit} width={width} />;
  }
}

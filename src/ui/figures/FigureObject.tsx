import type { ReactElement } from 'react';
import { Ball } from '../illustrations/Ball';
import { Coin } from '../illustrations/Coin';
import { Die } from '../illustrations/Die';
import {
  type BallColorName,
  COIN_APPEARANCES,
  getBallAppearance,
} from '../illustrations/objectAppearance';
import { PlayingCard, type SuitName } from '../illustrations/PlayingCard';
import type { ObjectColorName } from '../theme/colors';

export type ObjectDefinition =
  | { kind: 'die'; face: number; color: ObjectColorName }
  | { kind: 'coin'; side: keyof typeof COIN_APPEARANCES }
  | { kind: 'ball'; color: BallColorName }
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
      return <Coin {...COIN_APPEARANCES[object.side]} size={width} />;
    case 'ball':
      return <Ball {...getBallAppearance(object.color)} size={width} />;
    case 'card':
      return <PlayingCard rank={object.rank} suit={object.suit} width={width} />;
  }
}

import { range } from 'd3-array';
import { Circle, G, Path } from 'react-native-svg';
import { OBJECT_COLORS } from '../theme/colors';
import { BallShape } from './Ball';
import { CoinShape } from './Coin';
import { DieShape } from './Die';
import { PlayingCardShape } from './PlayingCard';
import { getSectorPath } from './shapeGeometry';

const WHEEL_SECTOR_COUNT = 13;

function getWheelSectorColor(index: number): string {
  if (index === 0) {
    return OBJECT_COLORS.green;
  }
  return index % 2 === 1 ? OBJECT_COLORS.red : OBJECT_COLORS.ink;
}

/** The objects of the labs, on a 64×64 canvas. */
export const OBJECT_DRAWINGS = {
  balls: (
    <>
      <BallShape color="red" x={19} y={44} size={26} />
      <BallShape color="blue" x={46} y={44} size={26} />
      <BallShape color="red" x={32} y={21} size={26} />
    </>
  ),
  cards: (
    <>
      <PlayingCardShape backColor="indigo" x={22} y={33} size={29} rotation={-20} />
      <PlayingCardShape backColor="blue" x={32} y={30} size={29} />
      <PlayingCardShape suit="hearts" x={42} y={33} size={29} rotation={20} />
    </>
  ),
  coins: (
    <>
      <CoinShape letter="T" color="teal" x={45} y={22} size={36} />
      <CoinShape letter="H" color="indigo" x={22} y={38} size={40} />
    </>
  ),
  die: <DieShape face={6} x={32} y={30} size={44} rotation={-10} />,
  twoDice: (
    <>
      <DieShape face={5} color="teal" x={19} y={37} size={32} rotation={-14} />
      <DieShape face={3} color="white" x={45} y={23} size={31} rotation={14} />
    </>
  ),
  spinner: (
    <G transform="translate(32 32)">
      <Path d={getSectorPath(0, 0.48, 27)} fill={OBJECT_COLORS.indigo} />
      <Path d={getSectorPath(0.48, 0.8, 27)} fill={OBJECT_COLORS.amber} />
      <Path d={getSectorPath(0.8, 1, 27)} fill={OBJECT_COLORS.teal} />
      <Path d="M-3-3L16-15L3 4Z" fill="white" />
      <Circle r={5} fill="white" />
    </G>
  ),
  wheel: (
    <G transform="translate(32 32)">
      {range(WHEEL_SECTOR_COUNT).map(index => (
        <Path
          key={index}
          d={getSectorPath(
            (index - 0.5) / WHEEL_SECTOR_COUNT,
            (index + 0.5) / WHEEL_SECTOR_COUNT,
            28,
            14,
          )}
          fill={getWheelSectorColor(index)}
          stroke="white"
          strokeWidth={0.7}
        />
      ))}
    </G>
  ),
};

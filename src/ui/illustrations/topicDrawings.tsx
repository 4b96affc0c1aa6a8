import { range } from 'd3-array';
import { Circle, G, Path, Rect, Text } from 'react-native-svg';
import { OBJECT_COLORS, getObjectTextColor } from '../theme/colors';
import { FONTS, SVG_BOLD_FONT } from '../theme/typography';

const { amber, blue, darkIndigo, indigo, ink, orange, teal, white } = OBJECT_COLORS;

const CALCULATOR_KEYS = [
  { symbol: '÷', color: 'blue', x: 6, y: 6 },
  { symbol: '×', color: 'white', x: 34, y: 6 },
  { symbol: '%', color: 'white', x: 6, y: 34 },
  { symbol: '=', color: 'amber', x: 34, y: 34 },
] as const;

const STREAK_ROWS = [
  [white, amber, white, white],
  [orange, orange, orange, orange],
  [white, amber, white, white],
  [amber, white, amber, amber],
];

/** The areas of the app and the lesson topics, on a 64×64 canvas. */
export const TOPIC_DRAWINGS = {
  barChart: [18, 30, 42, 52].map((height, index) => (
    <Rect
      key={index}
      x={6 + 14 * index}
      y={58 - height}
      width={11}
      height={height}
      rx={4}
      fill={index === 3 ? amber : blue}
    />
  )),
  calculator: CALCULATOR_KEYS.map(({ symbol, color, x, y }) => (
    <G key={symbol} transform={`translate(${x} ${y})`}>
      <Rect y={2} width={25} height={25} rx={8} fill="black" opacity={0.15} />
      <Rect width={25} height={25} rx={8} fill={OBJECT_COLORS[color]} />
      <Text
        x={12.5}
        y={18.5}
        textAnchor="middle"
        {...SVG_BOLD_FONT}
        fontSize={17}
        fill={getObjectTextColor(color)}
      >
        {symbol}
      </Text>
    </G>
  )),
  dotPlot: [1, 2, 4, 2, 1].flatMap((dotCount, column) =>
    range(dotCount).map(row => (
      <Circle
        key={`${column}-${row}`}
        cx={7 + 12.5 * column}
        cy={52 - 12.5 * row}
        r={5.5}
        fill={column === 2 ? amber : indigo}
      />
    )),
  ),
  glossary: (
    <>
      <Rect x={11} y={7} width={42} height={51} rx={7} fill={darkIndigo} />
      <Rect x={15} y={46} width={38} height={8} rx={3} fill={white} />
      <Rect x={11} y={7} width={42} height={40} rx={7} fill={indigo} />
      <Text x={32} y={34} textAnchor="middle" fontFamily={FONTS.display} fontSize={20} fill={white}>
        Aa
      </Text>
    </>
  ),
  streak: STREAK_ROWS.flatMap((fills, row) =>
    fills.map((fill, column) => (
      <Rect
        key={`${column}-${row}`}
        x={5 + 14 * column}
        y={5 + 14 * row}
        width={12}
        height={12}
        rx={3.5}
        fill={fill}
      />
    )),
  ),
  target: (
    <>
      <Circle cx={30} cy={34} r={25} fill={teal} />
      <Circle cx={30} cy={34} r={17} fill={white} />
      <Circle cx={30} cy={34} r={9} fill={teal} />
      <Path d="M30 34L52 12" stroke={ink} strokeWidth={3.5} strokeLinecap="round" />
      <Path d="M47 17V9l7-6v7h7l-6 7z" fill={amber} />
    </>
  ),
  vennDiagram: (
    <>
      <Rect x={2} y={9} width={60} height={46} rx={9} fill={white} />
      <Path d="M32 18.7a15 15 0 0 1 0 26.6a15 15 0 0 1 0-26.6" fill={amber} />
      <Circle cx={25} cy={32} r={15} fill="none" stroke={indigo} strokeWidth={3} />
      <Circle cx={39} cy={32} r={15} fill="none" stroke={teal} strokeWidth={3} />
    </>
  ),
  conditionDots: (
    <>
      <Rect x={3} y={3} width={30} height={58} rx={9} fill={white} />
      {range(16).map(index => (
        <Circle
          key={index}
          cx={11 + 14.5 * (index % 4)}
          cy={11 + 14 * Math.floor(index / 4)}
          r={5}
          fill={index < 5 ? amber : indigo}
          opacity={index % 4 < 2 ? 1 : 0.35}
        />
      ))}
    </>
  ),
  balanceBeam: (
    <>
      <Rect x={7} y={24} width={13} height={16} rx={4} fill={teal} />
      <Rect x={25.5} y={7} width={13} height={33} rx={4} fill={teal} />
      <Rect x={44} y={16} width={13} height={24} rx={4} fill={teal} />
      <Path d="M34 45l9 14H25z" fill={amber} />
      <Rect x={2} y={41} width={60} height={5} rx={2.5} fill={indigo} />
    </>
  ),
  convergence: (
    <>
      <Rect x={2} y={9} width={60} height={46} rx={9} fill={white} />
      <Path d="M8 14Q22 28 56 30v4Q22 36 8 50z" fill={indigo} opacity={0.25} />
      <Path
        d="M8 44l7-22 7 16 8-10 8 6 8-3 10 1"
        fill="none"
        stroke={teal}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  ),
};

import { sum } from 'd3-array';
import { type ReactElement, memo, useState } from 'react';
import Svg from 'react-native-svg';
import { type Card, DECK, matchesCardTarget } from '../../../experiments/labs/deck';
import { formatResult } from '../../../experiments/working';
import { createRatio } from '../../../probability/ratio';
import { VennDiagram } from '../../../ui/diagrams/VennDiagram';
import { VENN_REGIONS, type VennRegion } from '../../../ui/diagrams/vennGeometry';
import { getCardAppearance } from '../../../ui/illustrations/objectAppearance';
import { PlayingCardShape } from '../../../ui/illustrations/PlayingCard';
import { FormulaBlock } from '../../../ui/text/FormulaBlock';
import { VisualFrame } from './VisualFrame';

const REGION_CARDS: Record<VennRegion, Card[]> = {
  leftOnly: filterDeck({ isHeart: true, isFaceCard: false }),
  both: filterDeck({ isHeart: true, isFaceCard: true }),
  rightOnly: filterDeck({ isHeart: false, isFaceCard: true }),
  neither: filterDeck({ isHeart: false, isFaceCard: false }),
};

const COLUMN_COUNTS: Record<VennRegion, number> = {
  leftOnly: 4,
  both: 3,
  rightOnly: 3,
  neither: 15,
};
const CELLS_PER_DIAGRAM_WIDTH = 18.5;
const UNION_KEY = 'leftOnly,both,rightOnly';

/** Keyed by the selected regions, in the order of VENN_REGIONS. */
const EVENT_NAMES: Record<string, string> = {
  '': 'no card',
  leftOnly: 'heart, not a face card',
  both: 'heart and face card',
  rightOnly: 'face card, not a heart',
  neither: 'neither',
  'leftOnly,both': 'heart',
  'leftOnly,rightOnly': 'one but not both',
  'leftOnly,neither': 'not a face card',
  'both,rightOnly': 'face card',
  'both,neither': 'both or neither',
  'rightOnly,neither': 'not a heart',
  [UNION_KEY]: 'heart or face card',
  'leftOnly,both,neither': 'heart or not a face card',
  'leftOnly,rightOnly,neither': 'not both',
  'both,rightOnly,neither': 'face card or not a heart',
  'leftOnly,both,rightOnly,neither': 'any card',
};

function filterDeck({ isHeart, isFaceCard }: { isHeart: boolean; isFaceCard: boolean }): Card[] {
  return DECK.filter(
    card =>
      matchesCardTarget(card, 'heart') === isHeart &&
      matchesCardTarget(card, 'face') === isFaceCard,
  );
}

function countCards(region: VennRegion): number {
  return REGION_CARDS[region].length;
}

function describeSelection(regions: readonly VennRegion[]): string {
  const cardCount = sum(regions, countCards);
  if (regions.length <= 1) {
    return `${cardCount} of the ${DECK.length} cards. Tap a region to add it.`;
  }
  const addition = `${regions.map(countCards).join(' + ')} = ${cardCount}`;
  return regions.join() === UNION_KEY
    ? `${addition}, not ${cardCount + countCards('both')}: the overlap counts once.`
    : `${addition} of the ${DECK.length} cards.`;
}

export function CardVennVisual(): ReactElement {
  const [regions, setRegions] = useState<VennRegion[]>(['both']);
  const probability = createRatio(sum(regions, countCards), DECK.length);
  const formulaLines = [
    `P(${EVENT_NAMES[regions.join()]})`,
    `  = ${formatResult([], probability)}`,
  ];

  function toggleRegion(toggledRegion: VennRegion): void {
    setRegions(
      VENN_REGIONS.filter(region =>
        region === toggledRegion ? !regions.includes(region) : regions.includes(region),
      ),
    );
  }

  return (
    <VisualFrame
      readout={<FormulaBlock lines={formulaLines} />}
      summary={describeSelection(regions)}
    >
      <VennDiagram
        description="A Venn diagram of a deck of cards"
        leftLabel="Hearts"
        rightLabel="Face cards"
        regionLabels={{
          leftOnly: String(countCards('leftOnly')),
          both: String(countCards('both')),
          rightOnly: String(countCards('rightOnly')),
          neither: String(countCards('neither')),
        }}
        shadedRegions={regions}
        renderMembers={(region, diagramWidth) => (
          <MemoizedRegionCards region={region} cellWidth={diagramWidth / CELLS_PER_DIAGRAM_WIDTH} />
        )}
        onToggleRegion={toggleRegion}
      />
    </VisualFrame>
  );
}

function RegionCards({
  region,
  cellWidth,
}: {
  region: VennRegion;
  cellWidth: number;
}): ReactElement {
  const cards = REGION_CARDS[region];
  const columnCount = COLUMN_COUNTS[region];
  const cellHeight = cellWidth * 1.38;
  return (
    <Svg
      aria-hidden
      width={columnCount * cellWidth}
      height={Math.ceil(cards.length / columnCount) * cellHeight}
    >
      {cards.map((card, index) => {
        const rowIndex = Math.floor(index / columnCount);
        const emptyCellCount = Math.max(0, (rowIndex + 1) * columnCount - cards.length);
        return (
          <PlayingCardShape
            key={index}
            {...getCardAppearance(card)}
            x={((index % columnCount) + 0.5 + emptyCellCount / 2) * cellWidth}
            y={(rowIndex + 0.5) * cellHeight}
            size={cellWidth * 0.9}
          />
        );
      })}
    </Svg>
  );
}

const MemoizedRegionCards = memo(RegionCards);

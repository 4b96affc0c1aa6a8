import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { G } from 'react-native-svg';
import {
  CARD_RANKS,
  CARD_SUITS,
  type Card,
  type CardTarget,
  DECK,
  getCardTargetNoun,
  matchesCardTarget,
} from '../../../../experiments/labs/deck';
import { AccessibleImage } from '../../../../ui/diagrams/AccessibleImage';
import { PlayingCardShape } from '../../../../ui/illustrations/PlayingCard';
import { useMeasuredWidth } from '../../../../ui/layout/useMeasuredWidth';
import { AppText } from '../../../../ui/text/AppText';
import { SPACING } from '../../../../ui/theme/dimensions';
import { getCardAppearance } from '../../../../ui/illustrations/objectAppearance';

// In viewBox units, in which a card is 100 wide.
const CELL_WIDTH = 108;
const CELL_HEIGHT = 152;
const GRID_WIDTH = CELL_WIDTH * CARD_RANKS.length;
const GRID_HEIGHT = CELL_HEIGHT * CARD_SUITS.length;

function renderCard(card: Card): ReactElement {
  return (
    <PlayingCardShape
      key={`${card.rank}-${card.suit}`}
      {...getCardAppearance(card)}
      x={(CARD_RANKS.indexOf(card.rank) + 0.5) * CELL_WIDTH}
      y={(CARD_SUITS.indexOf(card.suit) + 0.5) * CELL_HEIGHT}
      size={100}
    />
  );
}

/** All 52 cards, with those that do not count dimmed. */
export function DeckDiagram({ target }: { target: CardTarget }): ReactElement {
  const { width, onLayout } = useMeasuredWidth();
  const targetCards = DECK.filter(card => matchesCardTarget(card, target));
  const otherCards = DECK.filter(card => !matchesCardTarget(card, target));
  const description = `${targetCards.length} of the ${DECK.length} cards are ${getCardTargetNoun(target).plural}`;
  return (
    <AccessibleImage description={description} style={styles.diagram} onLayout={onLayout}>
      <Svg
        width={width}
        height={(width * GRID_HEIGHT) / GRID_WIDTH}
        viewBox={`0 0 ${GRID_WIDTH} ${GRID_HEIGHT}`}
      >
        {targetCards.map(renderCard)}
        {/* One group: Android allocates a full-size bitmap for each group that has an opacity. */}
        <G opacity={0.28}>{otherCards.map(renderCard)}</G>
      </Svg>
      <AppText preset="label" align="center">
        {description}
      </AppText>
    </AccessibleImage>
  );
}

const styles = StyleSheet.create({ diagram: { alignSelf: 'stretch', gap: SPACING.sm } });

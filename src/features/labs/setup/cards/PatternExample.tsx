import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { CardPattern } from '../../../../experiments/labs/cardPatterns';
import { AccessibleImage } from '../../../../ui/diagrams/AccessibleImage';
import { PlayingCard } from '../../../../ui/illustrations/PlayingCard';
import { useMeasuredWidth } from '../../../../ui/layout/useMeasuredWidth';
import { AppText } from '../../../../ui/text/AppText';
import { SPACING } from '../../../../ui/theme/dimensions';
import { getCardAppearance } from '../../../../ui/illustrations/objectAppearance';
import { PATTERN_EXAMPLES } from './patternExamples';

const MAX_CARD_WIDTH = 84;

export function PatternExample({ pattern }: { pattern: CardPattern }): ReactElement {
  const { width, onLayout } = useMeasuredWidth();
  const { cards, definition } = PATTERN_EXAMPLES[pattern];
  const cardWidth = Math.min(MAX_CARD_WIDTH, width / cards.length - SPACING.xs);
  return (
    <>
      <AccessibleImage
        description={`For example: ${cards.map(({ rank, suit }) => `${rank} of ${suit}s`).join(', ')}`}
        style={styles.cards}
        onLayout={onLayout}
      >
        {cards.map((card, index) => (
          <PlayingCard key={index} {...getCardAppearance(card)} width={cardWidth} />
        ))}
      </AccessibleImage>
      <AppText preset="label" align="center">
        {definition}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  cards: { alignSelf: 'stretch', flexDirection: 'row', justifyContent: 'center', gap: SPACING.xs },
});

import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Touchable } from '../../../ui/controls/Touchable';
import { AppText } from '../../../ui/text/AppText';
import { createThemedStyles } from '../../../ui/theme/createThemedStyles';
import { RADII, SPACING } from '../../../ui/theme/dimensions';
import { QUESTION_LABELS, type TwoEventsResult } from '../modes/twoEventsResult';
import type { TwoEventsQuestion } from '../modes/twoEventsWorking';

const QUESTIONS: readonly TwoEventsQuestion[] = ['both', 'union', 'neither', 'aGivenB', 'bGivenA'];

interface QuestionTilesProps {
  answers: TwoEventsResult['answers'];
  selectedQuestion: TwoEventsQuestion;
  onSelect: (question: TwoEventsQuestion) => void;
}

/** All five answers at once. The selected one is worked out below and shaded in the diagrams. */
export function QuestionTiles({
  answers,
  selectedQuestion,
  onSelect,
}: QuestionTilesProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Answer to work out" style={styles.group}>
      {QUESTIONS.map(question => {
        const isSelected = question === selectedQuestion;
        const valueText = answers[question]?.percentText ?? 'Undefined';
        return (
          <Touchable
            key={question}
            role="radio"
            aria-label={`${QUESTION_LABELS[question]}: ${valueText}`}
            aria-checked={isSelected}
            onPress={() => onSelect(question)}
            style={[styles.tile, isSelected && styles.selectedTile]}
          >
            <AppText preset="captionStrong" color={isSelected ? 'onPrimary' : 'primary'}>
              {QUESTION_LABELS[question]}
            </AppText>
            <AppText preset="heading" color={isSelected ? 'onPrimary' : 'primary'}>
              {valueText}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: {
    flexGrow: 1,
    minWidth: '30%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.md,
    backgroundColor: colors.primarySoft,
  },
  selectedTile: { backgroundColor: colors.primary },
}));

import { type ComponentProps, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../feedback/useAnnouncement';
import { Figure } from '../figures/Figure';
import { Card } from '../layout/Card';
import { AppText } from '../text/AppText';
import { SPACING } from '../theme/dimensions';
import { ChoiceButton, type ChoiceMark } from './ChoiceButton';
import { RevealedSection } from './StepScreen';

type FigureData = ComponentProps<typeof Figure>['figure'];

interface MultipleChoiceProps {
  question: {
    body: string;
    figure?: FigureData;
    choices: readonly string[];
    correctIndex: number;
    explanation: string;
    explanationFigure?: FigureData;
  };
  selectedIndex: number | undefined;
  onSelect: (choiceIndex: number) => void;
}

/** Takes one answer, then marks it, shows the correct one and explains. Use it in a StepScreen. */
export function MultipleChoice({
  question,
  selectedIndex,
  onSelect,
}: MultipleChoiceProps): ReactElement {
  const { body, figure, choices, correctIndex, explanation, explanationFigure } = question;
  const isAnswered = selectedIndex !== undefined;
  const [wasAnsweredOnMount] = useState(isAnswered);
  const isNewAnswer = isAnswered && !wasAnsweredOnMount;
  const isCorrect = selectedIndex === correctIndex;
  const spokenResult = isCorrect
    ? 'Correct.'
    : `Incorrect. The answer is: ${choices[correctIndex]}.`;
  useAnnouncement(isNewAnswer ? `${spokenResult} ${explanation}` : undefined);

  function getMark(choiceIndex: number): ChoiceMark | undefined {
    if (isAnswered && choiceIndex === correctIndex) {
      return 'correct';
    }
    return choiceIndex === selectedIndex ? 'incorrect' : undefined;
  }

  return (
    <>
      <AppText>{body}</AppText>
      {figure && (
        <Card>
          <Figure figure={figure} />
        </Card>
      )}
      <View role="radiogroup" aria-label="Choices" style={styles.choices}>
        {choices.map((text, index) => (
          <ChoiceButton
            key={index}
            text={text}
            isSelected={index === selectedIndex}
            isDisabled={isAnswered}
            mark={getMark(index)}
            onPress={() => onSelect(index)}
          />
        ))}
      </View>
      {isAnswered && (
        <RevealedSection scrollsIntoView={isNewAnswer}>
          <Card>
            <AppText role="heading" preset="heading" color={isCorrect ? 'observed' : 'danger'}>
              {isCorrect ? 'That’s right' : 'Incorrect'}
            </AppText>
            <AppText>{explanation}</AppText>
            {explanationFigure && <Figure figure={explanationFigure} />}
          </Card>
        </RevealedSection>
      )}
    </>
  );
}

const styles = StyleSheet.create({ choices: { gap: SPACING.sm } });

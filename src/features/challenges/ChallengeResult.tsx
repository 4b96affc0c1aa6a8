import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactElement } from 'react';
import type { Challenge } from '../../content/challenges';
import { findLesson } from '../../content/lessons';
import type { CheckStep } from '../../content/stepSchema';
import { Button } from '../../ui/controls/Button';
import { ButtonRow } from '../../ui/controls/ButtonRow';
import { DoubleTapGuard } from '../../ui/controls/DoubleTapGuard';
import { LessonLinkCard } from '../../ui/course/LessonLinkCard';
import { ScoreSummary } from '../../ui/course/ScoreSummary';
import { Note } from '../../ui/feedback/Note';
import { Figure } from '../../ui/figures/Figure';
import { Card } from '../../ui/layout/Card';
import { Screen } from '../../ui/layout/Screen';
import { AppText } from '../../ui/text/AppText';
import { SectionHeading } from '../../ui/text/SectionHeading';
import { calculateScore } from './challengeMachine';

interface ChallengeResultProps {
  challenge: Challenge;
  answerIndexes: readonly number[];
  onOpenLesson: () => void;
  onRetry: () => void;
  onDone: () => void;
}

function describeScore(score: number, total: number): { title: string; message: string } {
  if (score === total) {
    return { title: 'Full marks', message: 'Every answer was right, even the hard one.' };
  }
  return score > total / 2
    ? { title: 'Nearly there', message: 'Look over what you missed, then try again.' }
    : { title: 'Keep practising', message: 'The lesson takes these ideas one step at a time.' };
}

export function ChallengeResult({
  challenge: { questions, lessonId },
  answerIndexes,
  onOpenLesson,
  onRetry,
  onDone,
}: ChallengeResultProps): ReactElement {
  const score = calculateScore({ questions, answerIndexes });
  const total = questions.length;
  const lesson = findLesson(lessonId);
  const footer = (
    <DoubleTapGuard>
      <ButtonRow>
        <Button label="Try again" variant="secondary" flexGrow={1} onPress={onRetry} />
        <Button label="Done" flexGrow={2} onPress={onDone} />
      </ButtonRow>
    </DoubleTapGuard>
  );

  return (
    <Screen footer={footer}>
      <ScoreSummary {...describeScore(score, total)} score={score} total={total} />
      {lesson && <LessonLinkCard lesson={lesson} onPress={onOpenLesson} />}
      {score < total && <SectionHeading title="What you missed" />}
      {questions.map((question, index) =>
        answerIndexes[index] === question.correctIndex ? null : (
          <MissedQuestion
            key={question.id}
            question={question}
            questionIndex={index}
            answerIndex={answerIndexes[index]}
          />
        ),
      )}
    </Screen>
  );
}

interface MissedQuestionProps {
  question: CheckStep;
  questionIndex: number;
  answerIndex: number;
}

function MissedQuestion({
  question,
  questionIndex,
  answerIndex,
}: MissedQuestionProps): ReactElement {
  const { title, body, figure, choices, correctIndex, explanation } = question;
  return (
    <Card title={`${questionIndex + 1}. ${title}`}>
      <AppText>{body}</AppText>
      {figure && <Figure figure={figure} />}
      <Note
        icon={CircleX}
        color="danger"
        preset="label"
        text={`Your answer: ${choices[answerIndex]}`}
      />
      <Note
        icon={CircleCheck}
        color="observed"
        preset="label"
        text={`Correct: ${choices[correctIndex]}`}
      />
      <AppText color="textMuted">{explanation}</AppText>
    </Card>
  );
}

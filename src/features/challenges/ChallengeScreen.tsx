import { useMachine } from '@xstate/react';
import { type ReactElement, useLayoutEffect } from 'react';
import { findChallenge } from '../../content/challenges';
import type { ScreenProps } from '../../navigation/routes';
import { useLeaveConfirmation } from '../../navigation/useLeaveConfirmation';
import { useStorage } from '../../storage/hooks';
import { Button } from '../../ui/controls/Button';
import { HeaderProgress } from '../../ui/course/HeaderProgress';
import { MultipleChoice } from '../../ui/course/MultipleChoice';
import { StepScreen } from '../../ui/course/StepScreen';
import { Dialog } from '../../ui/feedback/Dialog';
import { calculateScore, challengeMachine } from './challengeMachine';
import { ChallengeResult } from './ChallengeResult';

export function ChallengeScreen({ navigation, route }: ScreenProps<'Challenge'>): ReactElement {
  const { challengeId } = route.params;
  const challenge = findChallenge(challengeId);
  if (challenge === undefined) {
    throw new Error(`challengeId (${challengeId}) is not in the catalog`);
  }
  const { topic, questions, lessonId } = challenge;
  const { saveChallengeAttempt } = useStorage();
  const [state, send] = useMachine(
    challengeMachine.provide({
      actions: {
        saveAttempt: ({ context }) =>
          saveChallengeAttempt({
            challengeId,
            score: calculateScore(context),
            total: questions.length,
          }),
      },
    }),
    { input: questions },
  );
  const { questionIndex, answerIndexes } = state.context;
  const isFinished = state.matches('finished');
  const { isConfirming, confirmLeave, cancelLeave } = useLeaveConfirmation(
    answerIndexes.length > 0 && !isFinished,
  );

  useLayoutEffect(() => {
    navigation.setOptions({
      title: topic,
      headerTitle: isFinished
        ? undefined
        : () => (
            <HeaderProgress unitName="Question" index={questionIndex} count={questions.length} />
          ),
    });
  }, [isFinished, navigation, questionIndex, questions, topic]);

  if (isFinished) {
    return (
      <ChallengeResult
        challenge={challenge}
        answerIndexes={answerIndexes}
        onOpenLesson={() => navigation.navigate('Lesson', { lessonId })}
        onRetry={() => send({ type: 'retry' })}
        onDone={navigation.goBack}
      />
    );
  }

  const question = questions[questionIndex];
  const footer = (
    <Button
      label={questionIndex === questions.length - 1 ? 'See my score' : 'Next'}
      isDisabled={state.matches('unanswered')}
      onPress={() => send({ type: 'next' })}
    />
  );
  return (
    <StepScreen stepId={question.id} category={topic} title={question.title} footer={footer}>
      <MultipleChoice
        question={question}
        selectedIndex={answerIndexes.at(questionIndex)}
        onSelect={choiceIndex => send({ type: 'answer', choiceIndex })}
      />
      {isConfirming && (
        <Dialog
          title="Leave this challenge?"
          message="An attempt is saved only at its end, so your answers so far will not be kept."
          confirmLabel="Leave"
          cancelLabel="Keep going"
          onConfirm={confirmLeave}
          onCancel={cancelLeave}
        />
      )}
    </StepScreen>
  );
}

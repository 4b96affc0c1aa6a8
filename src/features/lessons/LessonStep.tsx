import type { ReactElement } from 'react';
import type { CheckStep, Step } from '../../content/stepSchema';
import { Button } from '../../ui/controls/Button';
import { ButtonRow } from '../../ui/controls/ButtonRow';
import { MultipleChoice } from '../../ui/course/MultipleChoice';
import { StepScreen } from '../../ui/course/StepScreen';
import { Figure } from '../../ui/figures/Figure';
import { Card } from '../../ui/layout/Card';
import { FormulaCard } from './FormulaCard';
import { KeyIdea } from './KeyIdea';
import { LessonText } from './LessonText';
import type { LessonFlow } from './useLessonFlow';
import { LessonVisual } from './visuals/LessonVisual';
import { WorkedExample } from './WorkedExample';

const STEP_CATEGORIES: Record<Step['type'], string> = {
  question: 'Think about it',
  definition: 'Definition',
  formula: 'Formula',
  example: 'Worked example',
  visual: 'Explore',
  check: 'Check',
};

interface LessonStepProps {
  steps: readonly Step[];
  flow: LessonFlow;
}

function getForwardLabel({ steps, flow }: LessonStepProps): string {
  if (flow.hasHiddenLines) {
    return flow.revealedLineCount === 0 ? 'Show first line' : 'Show next line';
  }
  return flow.stepIndex === steps.length - 1 ? 'Finish' : 'Next';
}

export function LessonStep({ steps, flow }: LessonStepProps): ReactElement {
  const step = steps[flow.stepIndex];
  const footer = (
    <ButtonRow>
      <Button
        label="Back"
        variant="secondary"
        flexGrow={1}
        isDisabled={flow.stepIndex === 0}
        onPress={flow.goBack}
      />
      <Button
        label={getForwardLabel({ steps, flow })}
        flexGrow={3}
        isDisabled={flow.isAwaitingAnswer(step)}
        onPress={flow.goForward}
      />
    </ButtonRow>
  );

  return (
    <StepScreen
      stepId={step.id}
      category={STEP_CATEGORIES[step.type]}
      title={step.title}
      footer={footer}
    >
      {step.type === 'check' ? (
        <MultipleChoice
          question={step}
          selectedIndex={flow.getAnswerIndex(step)}
          onSelect={choiceIndex => flow.answerCheck(step, choiceIndex)}
        />
      ) : (
        <TeachingContent step={step} revealedLineCount={flow.revealedLineCount} />
      )}
    </StepScreen>
  );
}

interface TeachingContentProps {
  step: Exclude<Step, CheckStep>;
  revealedLineCount: number;
}

function TeachingContent({ step, revealedLineCount }: TeachingContentProps): ReactElement {
  return (
    <>
      <LessonText body={step.body} />
      {step.figure && (
        <Card>
          <Figure figure={step.figure} />
        </Card>
      )}
      {step.type === 'definition' && step.keyStatement !== undefined && (
        <KeyIdea text={step.keyStatement} />
      )}
      {step.type === 'formula' && <FormulaCard lines={step.lines} symbols={step.symbols} />}
      {step.type === 'example' && (
        <WorkedExample lines={step.lines} revealedLineCount={revealedLineCount} />
      )}
      {step.type === 'visual' && <LessonVisual visualId={step.visualId} />}
    </>
  );
}

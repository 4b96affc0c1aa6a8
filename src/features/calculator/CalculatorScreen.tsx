import { type ComponentType, type ReactElement, useState } from 'react';
import { findLesson } from '../../content/lessons';
import type { ScreenProps } from '../../navigation/routes';
import { ChipGroup } from '../../ui/controls/ChipGroup';
import { LessonLinkCard } from '../../ui/course/LessonLinkCard';
import { Screen } from '../../ui/layout/Screen';
import { useWindowClass } from '../../ui/layout/useWindowClass';
import {
  type CalculatorInputs,
  type CalculatorMode,
  INITIAL_INPUTS,
  LESSON_IDS,
  MODE_OPTIONS,
} from './calculatorModes';
import { AtLeastOnePanel } from './panels/AtLeastOnePanel';
import { BasicPanel } from './panels/BasicPanel';
import { BinomialPanel } from './panels/BinomialPanel';
import { ComplementPanel } from './panels/ComplementPanel';
import { CountingPanel } from './panels/CountingPanel';
import { ExpectedValuePanel } from './panels/ExpectedValuePanel';
import { IndependentPanel } from './panels/IndependentPanel';
import { TwoEventsPanel } from './panels/TwoEventsPanel';
import type { PanelProps } from './PanelLayout';

const PANELS: { [Mode in CalculatorMode]: ComponentType<PanelProps<CalculatorInputs[Mode]>> } = {
  basic: BasicPanel,
  independent: IndependentPanel,
  complement: ComplementPanel,
  atLeastOne: AtLeastOnePanel,
  twoEvents: TwoEventsPanel,
  binomial: BinomialPanel,
  expectedValue: ExpectedValuePanel,
  counting: CountingPanel,
};

/** Generic, so that TypeScript can pair each mode's panel with that mode's input. */
function ModePanel<Mode extends CalculatorMode>({
  mode,
  input,
  onChange,
}: PanelProps<CalculatorInputs[Mode]> & { mode: Mode }): ReactElement {
  const Panel: ComponentType<PanelProps<CalculatorInputs[Mode]>> = PANELS[mode];
  return <Panel input={input} onChange={onChange} />;
}

export function CalculatorScreen({ navigation }: ScreenProps<'Calculator'>): ReactElement {
  const { isWide } = useWindowClass();
  const [mode, setMode] = useState<CalculatorMode>('basic');
  const [inputs, setInputs] = useState(INITIAL_INPUTS);
  const lesson = findLesson(LESSON_IDS[mode]);

  return (
    <Screen layout="wide">
      <ChipGroup
        label="Calculation"
        options={MODE_OPTIONS}
        selectedValue={mode}
        onSelect={setMode}
        columnCount={isWide ? undefined : 4}
      />
      <ModePanel
        mode={mode}
        input={inputs[mode]}
        onChange={changes =>
          setInputs(current => ({ ...current, [mode]: { ...current[mode], ...changes } }))
        }
      />
      {lesson && (
        <LessonLinkCard
          lesson={lesson}
          onPress={() => navigation.navigate('Lesson', { lessonId: lesson.id })}
        />
      )}
    </Screen>
  );
}

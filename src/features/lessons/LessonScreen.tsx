import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactElement, useLayoutEffect, useState } from 'react';
import { findLesson } from '../../content/lessons';
import type { Lesson } from '../../content/lessonSchema';
import type { ScreenProps } from '../../navigation/routes';
import { IconButton } from '../../ui/controls/IconButton';
import { HeaderProgress } from '../../ui/course/HeaderProgress';
import { Dialog } from '../../ui/feedback/Dialog';
import { LessonCompletion } from './LessonCompletion';
import { LessonStep } from './LessonStep';
import { useLessonFlow } from './useLessonFlow';

export function LessonScreen({ navigation, route }: ScreenProps<'Lesson'>): ReactElement {
  const lesson = findLesson(route.params.lessonId);
  if (lesson === undefined) {
    throw new Error(`lessonId (${route.params.lessonId}) is not in the catalog`);
  }
  return <LessonPlayer key={lesson.id} lesson={lesson} navigation={navigation} />;
}

interface LessonPlayerProps {
  lesson: Lesson;
  navigation: ScreenProps<'Lesson'>['navigation'];
}

function LessonPlayer({ lesson, navigation }: LessonPlayerProps): ReactElement {
  const flow = useLessonFlow(lesson);
  const { isCompleted, stepIndex } = flow;
  const [isConfirmingRestart, setIsConfirmingRestart] = useState(false);

  useLayoutEffect(() => {
    navigation.setOptions({
      title: `Lesson ${lesson.order}`,
      headerTitle: isCompleted
        ? undefined
        : () => <HeaderProgress unitName="Step" index={stepIndex} count={lesson.steps.length} />,
      headerRight: () => (
        <IconButton
          icon={RotateCcw}
          aria-label="Restart lesson"
          onPress={() => setIsConfirmingRestart(true)}
        />
      ),
    });
  }, [isCompleted, lesson, navigation, stepIndex]);

  function confirmRestart(): void {
    setIsConfirmingRestart(false);
    flow.restartLesson();
  }

  return (
    <>
      {isCompleted ? (
        <LessonCompletion lesson={lesson} navigation={navigation} />
      ) : (
        <LessonStep steps={lesson.steps} flow={flow} />
      )}
      {isConfirmingRestart && (
        <Dialog
          title="Restart this lesson?"
          message="You go back to the first step, and your answers to its checks are cleared."
          confirmLabel="Restart"
          onConfirm={confirmRestart}
          onCancel={() => setIsConfirmingRestart(false)}
        />
      )}
    </>
  );
}

import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { type ReactElement, useState } from 'react';
import { getLessons } from '../../content/lessons';
import type { Lesson } from '../../content/lessonSchema';
import type { ScreenProps } from '../../navigation/routes';
import { useLessonProgress } from '../../storage/hooks';
import { Button } from '../../ui/controls/Button';
import { DoubleTapGuard } from '../../ui/controls/DoubleTapGuard';
import { LinkCard } from '../../ui/controls/LinkCard';
import { LessonLinkCard } from '../../ui/course/LessonLinkCard';
import { ScoreSummary } from '../../ui/course/ScoreSummary';
import { Screen } from '../../ui/layout/Screen';
import { KeyIdea } from './KeyIdea';

interface LessonCompletionProps {
  lesson: Lesson;
  navigation: ScreenProps<'Lesson'>['navigation'];
}

export function LessonCompletion({ lesson, navigation }: LessonCompletionProps): ReactElement {
  const progress = useLessonProgress(lesson.id);
  // Read once: the lesson can be restarted from a screen higher in the stack.
  const [score] = useState(progress?.checkCorrect ?? 0);
  const checkCount = lesson.steps.filter(step => step.type === 'check').length;
  const nextLesson = getLessons().find(({ order }) => order === lesson.order + 1);

  function openRelatedLab(): void {
    if (lesson.relatedLab.type === 'streakLab') {
      navigation.navigate('StreakLab');
      return;
    }
    const { setup, sampleSize } = lesson.relatedLab;
    if (setup.labType === 'roulette') {
      navigation.navigate('Roulette', { params: setup.params, sampleSize });
    } else {
      navigation.navigate('LabSetup', { setup, sampleSize });
    }
  }

  return (
    <Screen
      footer={
        <DoubleTapGuard>
          <Button label="Try the related lab" icon={FlaskConical} onPress={openRelatedLab} />
        </DoubleTapGuard>
      }
    >
      <ScoreSummary
        title="Lesson completed"
        message={lesson.title}
        score={score}
        total={checkCount}
      />
      <KeyIdea text={lesson.takeaway} />
      {nextLesson && (
        <LessonLinkCard
          lesson={nextLesson}
          caption="Next lesson"
          onPress={() => navigation.replace('Lesson', { lessonId: nextLesson.id })}
        />
      )}
      <LinkCard
        illustration="target"
        caption="Take the challenge"
        title={lesson.topic}
        onPress={() => navigation.navigate('Challenge', { challengeId: lesson.id })}
      />
    </Screen>
  );
}

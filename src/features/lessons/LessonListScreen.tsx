import { groups } from 'd3-array';
import Check from 'lucide-react-native/icons/check';
import { Fragment, type ReactElement } from 'react';
import { getLessons } from '../../content/lessons';
import type { Lesson } from '../../content/lessonSchema';
import type { ScreenProps } from '../../navigation/routes';
import { useCompletedLessonCount } from '../../storage/courseCounts';
import { useProgressByLessonId } from '../../storage/hooks';
import type { LessonProgress } from '../../storage/records';
import { CourseProgress } from '../../ui/course/CourseProgress';
import { TopicRow } from '../../ui/course/TopicRow';
import { ListCard } from '../../ui/layout/ListCard';
import { Screen } from '../../ui/layout/Screen';
import { SectionHeading } from '../../ui/text/SectionHeading';

const STATUS_BADGES = {
  not_started: { label: 'Not started', tone: 'neutral' },
  in_progress: { label: 'In progress', tone: 'primary' },
  completed: { label: 'Completed', tone: 'observed', icon: Check },
} as const;

function formatDetail(lesson: Lesson, progress: LessonProgress | undefined): string {
  return progress && progress.checkTotal > 0
    ? `Checks ${progress.checkCorrect}/${progress.checkTotal}`
    : `${lesson.minutes} min`;
}

export function LessonListScreen({ navigation }: ScreenProps<'LessonList'>): ReactElement {
  const lessons = getLessons();
  const progressByLessonId = useProgressByLessonId();
  const completedCount = useCompletedLessonCount();

  return (
    <Screen>
      <CourseProgress completedCount={completedCount} totalCount={lessons.length} />
      {groups(lessons, lesson => lesson.section).map(([section, sectionLessons]) => (
        <Fragment key={section}>
          <SectionHeading title={section} />
          <ListCard>
            {sectionLessons.map(lesson => {
              const progress = progressByLessonId.get(lesson.id);
              return (
                <TopicRow
                  key={lesson.id}
                  title={`${lesson.order}. ${lesson.title}`}
                  illustration={lesson.illustration}
                  badge={STATUS_BADGES[progress?.status ?? 'not_started']}
                  detail={formatDetail(lesson, progress)}
                  onPress={() => navigation.navigate('Lesson', { lessonId: lesson.id })}
                />
              );
            })}
          </ListCard>
        </Fragment>
      ))}
    </Screen>
  );
}

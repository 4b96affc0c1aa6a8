import type { Lesson } from '../../content/lessonSchema';
import type { LessonProgress } from '../../storage/records';

export type ContinueTarget =
  | { type: 'resume'; lesson: Lesson; stepIndex: number }
  | { type: 'start'; lesson: Lesson; completedLesson: Lesson | undefined }
  | { type: 'courseCompleted' };

/** Chooses what Home offers: the open lesson, else the next unfinished one, else the challenges. */
export function getContinueTarget(
  lessons: readonly Lesson[],
  progressByLessonId: ReadonlyMap<string, Pick<LessonProgress, 'status' | 'stepIndex'>>,
  lastLessonId: string | null,
): ContinueTarget {
  const unfinishedLessons = lessons.filter(
    ({ id }) => progressByLessonId.get(id)?.status !== 'completed',
  );
  const lastLesson = lessons.find(({ id }) => id === lastLessonId);

  if (lastLesson) {
    const stepIndex = progressByLessonId.get(lastLesson.id)?.stepIndex ?? 0;
    const lastStepIndex = lastLesson.steps.length - 1;
    // Reaching the completion screen stores a stepIndex past the last step.
    if (stepIndex <= lastStepIndex || unfinishedLessons.includes(lastLesson)) {
      return { type: 'resume', lesson: lastLesson, stepIndex: Math.min(stepIndex, lastStepIndex) };
    }
  }

  const nextLesson =
    unfinishedLessons.find(({ order }) => order > (lastLesson?.order ?? 0)) ??
    unfinishedLessons.at(0);
  return nextLesson
    ? { type: 'start', lesson: nextLesson, completedLesson: lastLesson }
    : { type: 'courseCompleted' };
}

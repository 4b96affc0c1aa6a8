import { getContinueTarget } from './getContinueTarget';

const LESSONS = ['a', 'b', 'c'].map((id, index) => ({ id, order: index + 1, steps: [{}, {}, {}] }));
const FINISHED = { status: 'completed', stepIndex: 3 };

test.each([
  {
    name: 'starts the first lesson on first launch',
    progress: {},
    lastLessonId: null,
    expected: { type: 'start', lesson: { id: 'a' } },
  },
  {
    name: 'resumes the last lesson at its step',
    progress: { b: { status: 'in_progress', stepIndex: 1 } },
    lastLessonId: 'b',
    expected: { type: 'resume', lesson: { id: 'b' }, stepIndex: 1 },
  },
  {
    name: 'clamps a stepIndex past the end',
    progress: { b: { status: 'in_progress', stepIndex: 99 } },
    lastLessonId: 'b',
    expected: { type: 'resume', stepIndex: 2 },
  },
  {
    name: 'ignores a removed lesson',
    progress: { removed: { status: 'in_progress', stepIndex: 1 } },
    lastLessonId: 'removed',
    expected: { type: 'start', lesson: { id: 'a' } },
  },
  {
    name: 'offers the lesson after a finished one',
    progress: { b: FINISHED },
    lastLessonId: 'b',
    expected: { type: 'start', lesson: { id: 'c' }, completedLesson: { id: 'b' } },
  },
  {
    name: 'offers a skipped lesson after the last one',
    progress: { a: FINISHED, c: FINISHED },
    lastLessonId: 'c',
    expected: { type: 'start', lesson: { id: 'b' } },
  },
  {
    name: 'resumes a completed lesson that was reopened',
    progress: { a: { status: 'completed', stepIndex: 1 } },
    lastLessonId: 'a',
    expected: { type: 'resume', lesson: { id: 'a' } },
  },
  {
    name: 'reports a completed course',
    progress: { a: FINISHED, b: FINISHED, c: FINISHED },
    lastLessonId: 'c',
    expected: { type: 'courseCompleted' },
  },
])('$name', ({ progress, lastLessonId, expected }) => {
  expect(getContinueTarget(LESSONS, new Map(Object.entries(progress)), lastLessonId)).toMatchObject(
    expected,
  );
});

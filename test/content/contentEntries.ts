import { getChallenges } from '../../src/content/challenges';
import { getGlossaryTerms } from '../../src/content/glossary';
import { getLessons } from '../../src/content/lessons';

export const LESSON_STEPS = getLessons().flatMap(lesson =>
  lesson.steps.map(step => ({ ...step, key: `${lesson.id}/${step.id}` })),
);

export const CHALLENGE_QUESTIONS = getChallenges().flatMap(challenge =>
  challenge.questions.map(step => ({ ...step, key: `${challenge.id}/${step.id}` })),
);

export const STEPS = [...LESSON_STEPS, ...CHALLENGE_QUESTIONS];
export const CHECKS = STEPS.filter(step => step.type === 'check');
export const EXAMPLES = STEPS.filter(step => step.type === 'example');
export const TERMS = getGlossaryTerms().map(term => ({ ...term, key: `glossary/${term.id}` }));

export const FIGURES = [
  ...STEPS.flatMap(({ key, figure }) => (figure ? { ...figure, key } : [])),
  ...CHECKS.flatMap(({ key, explanationFigure }) =>
    explanationFigure ? { ...explanationFigure, key } : [],
  ),
];

/** Every string nested in `value`, except under the properties named in `ignoredFields`. */
export function collectStrings(value: unknown, ignoredFields: string[] = []): string[] {
  if (typeof value === 'string') {
    return [value];
  }
  return Object.entries(value ?? {}).flatMap(([field, child]) =>
    ignoredFields.includes(field) ? [] : collectStrings(child, ignoredFields),
  );
}

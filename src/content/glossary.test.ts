import { getGlossaryTerms } from './glossary';
import { findLesson } from './lessons';
import { parseGlossaryLinks } from './parseGlossaryLinks';

test('the glossary has 35 terms', () => {
  expect(getGlossaryTerms()).toHaveLength(35);
});

test('term ids are unique', () => {
  const ids = getGlossaryTerms().map(({ id }) => id);

  expect([...new Set(ids)]).toEqual(ids);
});

test('terms are in alphabetical order', () => {
  const names = getGlossaryTerms().map(({ term }) => term);

  expect(names).toEqual(names.toSorted());
});

test.each(getGlossaryTerms())('$id has a one-sentence definition', ({ definition }) => {
  expect(definition).toMatch(/^[A-Z][^.]+\.$/);
});

test.each(getGlossaryTerms())('$id is linked from its related lesson', ({ id, lessonId }) => {
  const segments = findLesson(lessonId)?.steps.flatMap(({ body }) => parseGlossaryLinks(body));

  expect(segments?.map(({ termId }) => termId)).toContain(id);
});

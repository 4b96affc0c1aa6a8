import { findChallenge, getChallenges } from './challenges';
import { getLessons } from './lessons';

test('there is one challenge per lesson, with its topic, in course order', () => {
  expect(getChallenges()).toMatchObject(
    getLessons().map(({ id, topic }) => ({ id, topic, lessonId: id })),
  );
});

test('findChallenge returns the challenge with the given id', () => {
  expect(findChallenge('expected-value')?.topic).toBe('Expected value');
});

test.each(getChallenges())('$id uses at least three values of correctIndex', ({ questions }) => {
  expect(new Set(questions.map(({ correctIndex }) => correctIndex)).size).toBeGreaterThanOrEqual(3);
});

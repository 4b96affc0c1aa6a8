import { getChallenges } from '../content/challenges';
import { getLessons } from '../content/lessons';
import { useBestAttemptByChallengeId, useProgressByLessonId } from './hooks';

// Both count from the content, because a stored record can name a removed lesson or challenge.

export function useCompletedLessonCount(): number {
  const progressByLessonId = useProgressByLessonId();
  return getLessons().filter(({ id }) => progressByLessonId.get(id)?.status === 'completed').length;
}

export function useAttemptedChallengeCount(): number {
  const bestAttempts = useBestAttemptByChallengeId();
  return getChallenges().filter(({ id }) => bestAttempts.has(id)).length;
}

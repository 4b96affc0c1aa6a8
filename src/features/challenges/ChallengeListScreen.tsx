import Check from 'lucide-react-native/icons/check';
import type { ComponentProps, ReactElement } from 'react';
import { getChallenges } from '../../content/challenges';
import { findLesson } from '../../content/lessons';
import type { ScreenProps } from '../../navigation/routes';
import { useAttemptedChallengeCount } from '../../storage/courseCounts';
import { useBestAttemptByChallengeId } from '../../storage/hooks';
import type { ChallengeAttempt } from '../../storage/records';
import { CourseProgress } from '../../ui/course/CourseProgress';
import { TopicRow } from '../../ui/course/TopicRow';
import type { Badge } from '../../ui/feedback/Badge';
import { ListCard } from '../../ui/layout/ListCard';
import { Screen } from '../../ui/layout/Screen';
import { SectionHeading } from '../../ui/text/SectionHeading';

function getBadge(bestAttempt: ChallengeAttempt | undefined): ComponentProps<typeof Badge> {
  if (bestAttempt === undefined) {
    return { label: 'Not tried' };
  }
  const { score, total } = bestAttempt;
  const label = `Best ${score}/${total}`;
  return score === total ? { label, tone: 'observed', icon: Check } : { label, tone: 'primary' };
}

export function ChallengeListScreen({ navigation }: ScreenProps<'ChallengeList'>): ReactElement {
  const challenges = getChallenges();
  const bestAttempts = useBestAttemptByChallengeId();
  const attemptedCount = useAttemptedChallengeCount();

  return (
    <Screen>
      <CourseProgress completedCount={attemptedCount} totalCount={challenges.length} />
      <SectionHeading title="Each topic goes from easy to hard" />
      <ListCard>
        {challenges.map(({ id, topic, lessonId, questions }) => (
          <TopicRow
            key={id}
            title={topic}
            illustration={findLesson(lessonId)?.illustration ?? 'target'}
            badge={getBadge(bestAttempts.get(id))}
            detail={`${questions.length} questions`}
            onPress={() => navigation.navigate('Challenge', { challengeId: id })}
          />
        ))}
      </ListCard>
    </Screen>
  );
}

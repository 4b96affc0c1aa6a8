import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getChallenges } from '../../content/challenges';
import { useBestAttemptByChallengeId } from '../../storage/hooks';
import { SegmentedProgress } from '../../ui/feedback/SegmentedProgress';
import { Card } from '../../ui/layout/Card';
import { useWindowClass } from '../../ui/layout/useWindowClass';
import { AppText } from '../../ui/text/AppText';
import { SPACING } from '../../ui/theme/dimensions';

/** Renders nothing until a challenge has been taken. */
export function BestScoresCard(): ReactElement | null {
  const { hasLargeText } = useWindowClass();
  const bestAttempts = useBestAttemptByChallengeId();
  const rows = getChallenges().flatMap(({ id, topic }) => {
    const attempt = bestAttempts.get(id);
    return attempt === undefined ? [] : [{ ...attempt, topic }];
  });
  if (rows.length === 0) {
    return null;
  }

  return (
    <Card title="Best challenge scores">
      {rows.map(({ challengeId, topic, score, total }) => (
        <View
          key={challengeId}
          accessible
          role="group"
          aria-label={`${topic}: best score ${score} of ${total}`}
          style={styles.row}
        >
          <AppText preset="label" style={styles.topic}>
            {topic}
          </AppText>
          {!hasLargeText && (
            <View aria-hidden style={styles.segments}>
              <SegmentedProgress
                label={topic}
                filledCount={score}
                segmentCount={total}
                color="observed"
              />
            </View>
          )}
          <AppText preset="captionStrong" align="right" style={styles.score}>
            {`${score}/${total}`}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  topic: { flex: 1 },
  segments: { width: '30%' },
  score: { minWidth: 26 },
});

import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { getChallenges } from '../../content/challenges';
import { getLessons } from '../../content/lessons';
import { useAttemptedChallengeCount, useCompletedLessonCount } from '../../storage/courseCounts';
import { Illustration } from '../../ui/illustrations/Illustration';
import { Card } from '../../ui/layout/Card';
import { Grid } from '../../ui/layout/Grid';
import { useWindowClass } from '../../ui/layout/useWindowClass';
import { AppText } from '../../ui/text/AppText';
import { SPACING } from '../../ui/theme/dimensions';
import { ProgressRing } from './ProgressRing';

export function ProgressTiles(): ReactElement {
  const { isNarrow, hasLargeText } = useWindowClass();
  const lessons = getLessons();
  const challenges = getChallenges();
  const completedCount = useCompletedLessonCount();
  const attemptedCount = useAttemptedChallengeCount();
  const iconSize = isNarrow ? 32 : 48;

  return (
    <Grid columnCount={hasLargeText ? 1 : 2}>
      <ProgressTile title="Lessons" verb="completed" count={completedCount} total={lessons.length}>
        <ProgressRing progress={completedCount / lessons.length} size={iconSize} />
      </ProgressTile>
      <ProgressTile
        title="Challenges"
        verb="taken"
        count={attemptedCount}
        total={challenges.length}
      >
        <Illustration name="target" size={iconSize} />
      </ProgressTile>
    </Grid>
  );
}

interface ProgressTileProps {
  title: string;
  /** Ends the accessible name: "Lessons: 2 of 12 completed". */
  verb: string;
  count: number;
  total: number;
  children: ReactNode;
}

function ProgressTile({ title, verb, count, total, children }: ProgressTileProps): ReactElement {
  const countText = `${count} of ${total}`;
  return (
    <View accessible role="group" aria-label={`${title}: ${countText} ${verb}`} style={styles.cell}>
      <Card style={styles.tile}>
        {children}
        <View>
          <AppText preset="heading">{countText}</AppText>
          <AppText preset="caption" color="textMuted">
            {title}
          </AppText>
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: { flexGrow: 1 },
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 10,
    padding: SPACING.md,
  },
});

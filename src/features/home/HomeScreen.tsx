import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { getGlossaryTerms } from '../../content/glossary';
import { getLessons } from '../../content/lessons';
import { formatInteger } from '../../format/formatNumber';
import type { ScreenProps } from '../../navigation/routes';
import { useCompletedLessonCount } from '../../storage/courseCounts';
import { useAppState, useProgressByLessonId, useRunCount, useStorage } from '../../storage/hooks';
import { Grid } from '../../ui/layout/Grid';
import { Screen } from '../../ui/layout/Screen';
import { useWindowClass } from '../../ui/layout/useWindowClass';
import { AppText } from '../../ui/text/AppText';
import { SPACING } from '../../ui/theme/dimensions';
import { ContinueCard } from './ContinueCard';
import { EducationNoticeCard, EducationNoticeLine } from './EducationNotice';
import { getContinueTarget } from './getContinueTarget';
import { HomeTile } from './HomeTile';

function formatRunCount(runCount: number): string {
  if (runCount === 0) {
    return 'Your progress';
  }
  return runCount === 1 ? '1 saved run' : `${formatInteger(runCount)} saved runs`;
}

export function HomeScreen({ navigation: { navigate } }: ScreenProps<'Home'>): ReactElement {
  const { isWide, hasLargeText } = useWindowClass();
  const { markEducationNoticeSeen } = useStorage();
  const { lastLessonId, seenEducationNotice } = useAppState();
  const progressByLessonId = useProgressByLessonId();
  const runCount = useRunCount();

  const lessons = getLessons();
  const completedCount = useCompletedLessonCount();
  const target = getContinueTarget(lessons, progressByLessonId, lastLessonId);
  const phoneColumnCount = hasLargeText ? 1 : 2;

  function openTarget(): void {
    if (target.type === 'courseCompleted') {
      navigate('ChallengeList');
    } else {
      navigate('Lesson', { lessonId: target.lesson.id });
    }
  }

  return (
    <Screen hasHeader={false} layout="wide">
      <AppText role="heading" preset="display" style={styles.title}>
        Probability Lab
      </AppText>
      <ContinueCard target={target} onPress={openTarget} />
      {!seenEducationNotice && <EducationNoticeCard onDismiss={markEducationNoticeSeen} />}
      <Grid columnCount={isWide ? 2 * phoneColumnCount : phoneColumnCount} gap={10}>
        <HomeTile
          title="Lessons"
          caption={`${completedCount} of ${lessons.length} completed`}
          illustration="dotPlot"
          background="primarySoft"
          onPress={() => navigate('LessonList')}
        />
        <HomeTile
          title="Labs"
          caption="6 experiments"
          illustration="twoDice"
          background="observedSoft"
          onPress={() => navigate('LabList')}
        />
        <HomeTile
          title="Calculator"
          caption="Exact answers"
          illustration="calculator"
          background="infoSoft"
          onPress={() => navigate('Calculator')}
        />
        <HomeTile
          title="Roulette Model"
          caption="37 equal outcomes"
          illustration="wheel"
          background="dangerSoft"
          onPress={() => navigate('Roulette')}
        />
        <HomeTile
          title="Streak Lab"
          caption="Why clusters happen"
          illustration="streak"
          background="estimateSoft"
          onPress={() => navigate('StreakLab')}
        />
        <HomeTile
          title="Glossary"
          caption={`${getGlossaryTerms().length} terms`}
          illustration="glossary"
          background="primarySoft"
          onPress={() => navigate('Glossary')}
        />
        <HomeTile
          title="Challenges"
          caption="5 questions each"
          illustration="target"
          background="observedSoft"
          onPress={() => navigate('ChallengeList')}
        />
        <HomeTile
          title="Review"
          caption={formatRunCount(runCount)}
          illustration="barChart"
          background="infoSoft"
          onPress={() => navigate('Review')}
        />
      </Grid>
      {seenEducationNotice && <EducationNoticeLine />}
    </Screen>
  );
}

const styles = StyleSheet.create({ title: { marginTop: SPACING.sm } });

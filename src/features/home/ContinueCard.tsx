import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Touchable } from '../../ui/controls/Touchable';
import { SegmentedProgress } from '../../ui/feedback/SegmentedProgress';
import { useWindowClass } from '../../ui/layout/useWindowClass';
import { AppText } from '../../ui/text/AppText';
import { useColors } from '../../ui/theme/colors';
import { createThemedStyles } from '../../ui/theme/createThemedStyles';
import { RADII, SPACING } from '../../ui/theme/dimensions';
import { DotPyramid } from './DotPyramid';
import type { ContinueTarget } from './getContinueTarget';

interface ContinueCardProps {
  target: ContinueTarget;
  onPress: () => void;
}

function describeTarget(target: ContinueTarget): {
  caption: string;
  title: string;
  detail: string;
} {
  if (target.type === 'courseCompleted') {
    return {
      caption: 'Course completed',
      title: 'You finished every lesson',
      detail: 'Try a challenge',
    };
  }
  const { order, title, minutes, steps } = target.lesson;
  if (target.type === 'resume') {
    return {
      caption: `Continue · Lesson ${order}`,
      title,
      detail: `Step ${target.stepIndex + 1} of ${steps.length}`,
    };
  }
  const caption = target.completedLesson
    ? `Lesson ${target.completedLesson.order} done · Up next`
    : 'Start here';
  return { caption, title, detail: `Lesson ${order} · ${minutes} min` };
}

export function ContinueCard({ target, onPress }: ContinueCardProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const { isNarrow, isTablet, hasLargeText } = useWindowClass();
  const { caption, title, detail } = describeTarget(target);
  const phonePyramidWidth = isNarrow ? 96 : 132;

  return (
    <Touchable
      aria-label={`${caption}, ${title}, ${detail}`}
      onPress={onPress}
      style={[styles.card, isTablet && styles.tabletCard]}
    >
      <View style={styles.topRow}>
        <View style={styles.titles}>
          <AppText preset="label" color="onBrand">
            {caption}
          </AppText>
          <AppText preset={isTablet ? 'hero' : 'title'} color="onBrand">
            {title}
          </AppText>
        </View>
        {!hasLargeText && (
          <DotPyramid
            width={isTablet ? 240 : phonePyramidWidth}
            isComplete={target.type === 'courseCompleted'}
          />
        )}
      </View>
      <View style={styles.bottomRow}>
        {target.type === 'resume' && !hasLargeText && (
          <View aria-hidden style={styles.progress}>
            <SegmentedProgress
              label={detail}
              filledCount={target.stepIndex + 1}
              segmentCount={target.lesson.steps.length}
              color="onBrand"
              trackColor="onBrandMuted"
            />
          </View>
        )}
        <AppText preset="label" color="onBrand" style={styles.detail}>
          {detail}
        </AppText>
        <View style={styles.arrow}>
          <ArrowRight size={20} strokeWidth={2.5} color={colors.brand} />
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: { gap: SPACING.md, padding: SPACING.lg, borderRadius: 24, backgroundColor: colors.brand },
  tabletCard: { padding: SPACING.xl },
  topRow: { flexDirection: 'row', gap: SPACING.sm },
  titles: { flex: 1, gap: SPACING.xs },
  bottomRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
  },
  progress: { flex: 1 },
  detail: { flexShrink: 1 },
  arrow: { padding: 9, borderRadius: RADII.full, backgroundColor: colors.onBrand },
}));

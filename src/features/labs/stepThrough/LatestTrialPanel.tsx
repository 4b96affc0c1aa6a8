import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import type { LabSetup } from '../../../experiments/labSetup';
import type { StepperState } from '../../../experiments/trialStepper';
import { formatInteger } from '../../../format/formatNumber';
import { AccessibleImage } from '../../../ui/diagrams/AccessibleImage';
import { useAnnouncement } from '../../../ui/feedback/useAnnouncement';
import { LAB_APPEARANCES } from '../../../ui/illustrations/labAppearances';
import { useWindowClass } from '../../../ui/layout/useWindowClass';
import { AppText } from '../../../ui/text/AppText';
import { useColors } from '../../../ui/theme/colors';
import { RADII, SPACING } from '../../../ui/theme/dimensions';
import { useDisplayScale } from '../../../ui/theme/displayScale';
import { describeTrialDetails } from './describeTrialDetails';
import { TrialObjects } from './TrialObjects';

interface LatestTrialPanelProps {
  setup: LabSetup;
  state: StepperState;
}

/** Leaves room for the three numbers above the footer. A wheel needs more, for its labels. */
function useObjectHeight({ labType }: LabSetup): number {
  const { width, height } = useWindowDimensions();
  const { isWide } = useWindowClass();
  const isWheel = labType === 'roulette' || labType === 'weighted';
  if (isWide) {
    return Math.min(height * 0.38, width * (isWheel ? 0.4 : 0.24));
  }
  return Math.min(height * (isWheel ? 0.27 : 0.16), width * (isWheel ? 0.7 : 0.42));
}

export function LatestTrialPanel({
  setup,
  state: { latestTrial, tally, stepCount },
}: LatestTrialPanelProps): ReactElement {
  const colors = useColors();
  const displayScale = useDisplayScale();
  const height = useObjectHeight(setup);
  const caption = latestTrial
    ? `Trial ${formatInteger(tally.sampleSize)}: ${latestTrial.trial.description}`
    : 'Tap +1 to see the first trial';
  const description = latestTrial ? `${caption}. ${describeTrialDetails(latestTrial)}` : caption;
  useAnnouncement(latestTrial ? description : undefined);

  return (
    <AccessibleImage
      description={description}
      style={[styles.panel, { backgroundColor: colors[LAB_APPEARANCES[setup.labType].background] }]}
    >
      <View aria-hidden style={[styles.objects, { height }]}>
        <TrialObjects
          setup={setup}
          trial={latestTrial?.trial}
          stepCount={stepCount}
          height={height}
        />
      </View>
      <View style={styles.caption}>
        {latestTrial?.isSuccess && <CircleCheck size={20 * displayScale} color={colors.observed} />}
        <AppText
          preset="heading"
          color={latestTrial?.isSuccess ? 'observed' : 'text'}
          align="center"
          style={styles.captionText}
        >
          {caption}
        </AppText>
      </View>
    </AccessibleImage>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.sm, padding: SPACING.md, overflow: 'hidden', borderRadius: RADII.lg },
  objects: { alignItems: 'center', justifyContent: 'center' },
  caption: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  captionText: { flexShrink: 1 },
});

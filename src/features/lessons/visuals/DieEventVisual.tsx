import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { DIE_FACES } from '../../../experiments/labs/die';
import { formatList } from '../../../experiments/wording';
import { formatResult } from '../../../experiments/working';
import { formatPercentage } from '../../../format/formatNumber';
import { createRatio } from '../../../probability/ratio';
import { ChartLabel } from '../../../ui/charts/ChartLabel';
import { AccessibleImage } from '../../../ui/diagrams/AccessibleImage';
import { DieFacePicker } from '../../../ui/diagrams/DieFacePicker';
import { Grid } from '../../../ui/layout/Grid';
import { Fade } from '../../../ui/motion/Fade';
import { FormulaBlock } from '../../../ui/text/FormulaBlock';
import { StackedFraction } from '../../../ui/text/StackedFraction';
import { createThemedStyles } from '../../../ui/theme/createThemedStyles';
import { SPACING } from '../../../ui/theme/dimensions';
import { VisualFrame } from './VisualFrame';

function describeEvent(faces: readonly number[]): { name: string; summary: string } {
  if (faces.length === 0) {
    return { name: 'no face', summary: 'An event with no outcomes is impossible.' };
  }
  if (faces.length === DIE_FACES.length) {
    return { name: 'any face', summary: 'An event with every outcome is certain.' };
  }
  const name = formatList(faces, 'or');
  const percentage = formatPercentage(createRatio(faces.length, DIE_FACES.length));
  return { name, summary: `The chance of rolling ${name} is ${percentage}.` };
}

export function DieEventVisual(): ReactElement {
  const styles = useStyles();
  const [faces, setFaces] = useState([6]);
  const { name, summary } = describeEvent(faces);
  const formula = formatResult([`P(${name})`], createRatio(faces.length, DIE_FACES.length));

  return (
    <VisualFrame readout={<FormulaBlock lines={[formula]} />} summary={summary}>
      <DieFacePicker selectedFaces={faces} onChange={setFaces} dieSize={64} />
      <AccessibleImage
        description={`The event has ${faces.length} of the ${DIE_FACES.length} faces`}
        style={styles.share}
      >
        <View style={styles.fraction}>
          <StackedFraction
            preset="display"
            numerator={String(faces.length)}
            denominator={String(DIE_FACES.length)}
          />
        </View>
        <View style={styles.scale}>
          <Grid columnCount={DIE_FACES.length} gap={3}>
            {DIE_FACES.map((_, index) => (
              <View key={index} style={styles.segment}>
                <Fade isVisible={index < faces.length} hiddenScale={0.5} style={styles.fill} />
              </View>
            ))}
          </Grid>
          <View style={styles.scaleLabels}>
            <ChartLabel>Impossible</ChartLabel>
            <ChartLabel>Certain</ChartLabel>
          </View>
        </View>
      </AccessibleImage>
    </VisualFrame>
  );
}

const useStyles = createThemedStyles(colors => ({
  share: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg, marginTop: SPACING.xs },
  fraction: { minWidth: 36 },
  scale: { flex: 1, gap: SPACING.xs, paddingTop: 20 },
  segment: { height: 28, borderRadius: 8, backgroundColor: colors.surfaceMuted },
  fill: { flex: 1, borderRadius: 8, backgroundColor: colors.primary },
  scaleLabels: { flexDirection: 'row', justifyContent: 'space-between' },
}));

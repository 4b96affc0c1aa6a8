import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { capitalizeText } from '../../../experiments/wording';
import { formatEquation } from '../../../experiments/working';
import { formatPercentage } from '../../../format/formatNumber';
import { type Ratio, createRatio } from '../../../probability/ratio';
import { ChartLabel } from '../../../ui/charts/ChartLabel';
import { SwitchRow } from '../../../ui/controls/SwitchRow';
import { AccessibleImage } from '../../../ui/diagrams/AccessibleImage';
import { TreeDiagram } from '../../../ui/diagrams/TreeDiagram';
import { Ball } from '../../../ui/illustrations/Ball';
import { getBallAppearance } from '../../../ui/illustrations/objectAppearance';
import { Grid } from '../../../ui/layout/Grid';
import { Fade } from '../../../ui/motion/Fade';
import { FormulaBlock } from '../../../ui/text/FormulaBlock';
import { createThemedStyles } from '../../../ui/theme/createThemedStyles';
import { RADII, SPACING } from '../../../ui/theme/dimensions';
import { VisualFrame } from './VisualFrame';

const COLORS = ['red', 'blue'] as const;
const BAG = ['red', 'red', 'red', 'blue', 'blue'] as const;

type Color = (typeof COLORS)[number];

/** Unreduced, so that each fraction shows the counts in the bag. */
interface PathProbabilities {
  first: Ratio;
  second: Ratio;
  product: Ratio;
}

function calculatePath(
  firstColor: Color,
  secondColor: Color,
  withReplacement: boolean,
): PathProbabilities {
  const drawnIndex = BAG.lastIndexOf(firstColor);
  const secondBag = BAG.filter((_, index) => withReplacement || index !== drawnIndex);
  const first = calculateShare(BAG, firstColor);
  const second = calculateShare(secondBag, secondColor);
  return { first, second, product: createRatio(first.n * second.n, first.d * second.d) };
}

function calculateShare(bag: readonly Color[], color: Color): Ratio {
  return createRatio(bag.filter(ballColor => ballColor === color).length, bag.length);
}

function formatRatio(ratio: Ratio): string {
  return formatEquation([], ratio);
}

export function DrawTreeVisual(): ReactElement {
  const [withReplacement, setWithReplacement] = useState(true);
  const [[firstColor, secondColor], setPath] = useState<[Color, Color]>(['red', 'red']);
  const { first, second, product } = calculatePath(firstColor, secondColor, withReplacement);
  const multiplication = formatEquation(
    [`${formatRatio(first)} × ${formatRatio(second)}`],
    product,
  );
  const formulaLines = [
    `P(${firstColor}, then ${secondColor})`,
    `  = ${multiplication} = ${formatPercentage(product)}`,
  ];

  const branches = COLORS.map(branchColor => ({
    label: capitalizeText(branchColor),
    icon: <Ball {...getBallAppearance(branchColor)} size={24} />,
    probability: formatRatio(calculateShare(BAG, branchColor)),
    branches: COLORS.map(leafColor => {
      const path = calculatePath(branchColor, leafColor, withReplacement);
      return {
        label: leafColor,
        icon: <Ball {...getBallAppearance(leafColor)} size={24} />,
        probability: formatRatio(path.second),
        pathProbability: formatRatio(path.product),
        isHighlighted: branchColor === firstColor && leafColor === secondColor,
      };
    }),
  }));

  return (
    <VisualFrame
      readout={<FormulaBlock lines={formulaLines} />}
      summary={`After ${firstColor}, ${secondColor} is ${formatRatio(second)}. Tap any path.`}
    >
      <SwitchRow label="Replacement" isOn={withReplacement} onChange={setWithReplacement} />
      <Grid columnCount={2} gap={SPACING.sm}>
        <BagContents title="First draw" missingColor={null} />
        <BagContents title="Second draw" missingColor={withReplacement ? null : firstColor} />
      </Grid>
      <TreeDiagram
        description="The four paths of two draws"
        branches={branches}
        onSelectPath={(branchIndex, leafIndex) => setPath([COLORS[branchIndex], COLORS[leafIndex]])}
      />
    </VisualFrame>
  );
}

interface BagContentsProps {
  title: string;
  /** The color of the one ball that is out of the bag. */
  missingColor: Color | null;
}

function BagContents({ title, missingColor }: BagContentsProps): ReactElement {
  const styles = useStyles();
  const missingIndex = missingColor && BAG.lastIndexOf(missingColor);
  const remainingColors = BAG.filter((_, index) => index !== missingIndex);
  return (
    <AccessibleImage
      description={`${title} from: ${remainingColors.join(', ')}`}
      style={styles.bag}
    >
      <ChartLabel preset="axisStrong">{title}</ChartLabel>
      <View style={styles.balls}>
        {BAG.map((color, index) => (
          <Fade
            key={index}
            isVisible={index !== missingIndex}
            hiddenOpacity={0.15}
            hiddenScale={0.6}
          >
            <Ball {...getBallAppearance(color)} size={20} />
          </Fade>
        ))}
      </View>
    </AccessibleImage>
  );
}

const useStyles = createThemedStyles(colors => ({
  bag: {
    alignItems: 'center',
    gap: 2,
    paddingTop: SPACING.xs,
    paddingBottom: 6,
    borderRadius: RADII.sm,
    backgroundColor: colors.surfaceMuted,
  },
  balls: { flexDirection: 'row', gap: 2 },
}));

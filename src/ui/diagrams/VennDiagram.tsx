import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { ChartLabel } from '../charts/ChartLabel';
import { Touchable } from '../controls/Touchable';
import { useMeasuredWidth } from '../layout/useMeasuredWidth';
import { Fade } from '../motion/Fade';
import { useColors } from '../theme/colors';
import { createThemedStyles } from '../theme/createThemedStyles';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../theme/dimensions';
import { useDisplayScale } from '../theme/displayScale';
import { AccessibleImage } from './AccessibleImage';
import { useFittedFontSize } from './useFittedFontSize';
import { type VennRegion, findRegionAt, getRegionPath, getVennGeometry } from './vennGeometry';

const MAX_WIDTH = 380;
const INNER_REGIONS = ['leftOnly', 'both', 'rightOnly'] as const;

interface VennDiagramProps {
  description: string;
  leftLabel: string;
  rightLabel: string;
  regionLabels: Record<VennRegion, string>;
  shadedRegions: readonly VennRegion[];
  /** Draws a region's members beside its label. */
  renderMembers?: (region: VennRegion, diagramWidth: number) => ReactNode;
  /** Makes each region a checkbox. */
  onToggleRegion?: (region: VennRegion) => void;
}

export function VennDiagram({
  description,
  leftLabel,
  rightLabel,
  regionLabels,
  shadedRegions,
  renderMembers,
  onToggleRegion,
}: VennDiagramProps): ReactElement {
  const styles = useStyles();
  const { width: availableWidth, onLayout } = useMeasuredWidth();
  const width = Math.min(availableWidth, MAX_WIDTH * useDisplayScale());
  const geometry = getVennGeometry(width);
  const maxLabelLength = Math.max(...INNER_REGIONS.map(region => regionLabels[region].length));
  const fontSize = useFittedFontSize('heading', maxLabelLength, geometry.radius - SPACING.md);
  const regionNames = {
    leftOnly: `${leftLabel} only`,
    both: 'Both',
    rightOnly: `${rightLabel} only`,
    neither: 'Neither',
  };

  function renderRegion(region: VennRegion, style: StyleProp<ViewStyle>): ReactElement {
    const content = (
      <>
        <ChartLabel preset="heading" color="text" style={{ fontSize }}>
          {regionLabels[region]}
        </ChartLabel>
        {renderMembers?.(region, width)}
      </>
    );
    return onToggleRegion ? (
      <Touchable
        key={region}
        role="checkbox"
        aria-label={`${regionNames[region]}: ${regionLabels[region]}`}
        aria-checked={shadedRegions.includes(region)}
        onPress={() => onToggleRegion(region)}
        style={[style, styles.touchTarget]}
      >
        {content}
      </Touchable>
    ) : (
      <View key={region} style={style}>
        {content}
      </View>
    );
  }

  const diagram = (
    <View style={[styles.sampleSpace, { width }]}>
      <Fade isVisible={shadedRegions.includes('neither')} style={styles.outerShading} />
      <View style={styles.setLabels}>
        {[leftLabel, rightLabel].map((label, index) => (
          <ChartLabel key={index} preset="label" color="text" style={styles.setLabel}>
            {label}
          </ChartLabel>
        ))}
      </View>
      <View style={[styles.innerRegions, { height: geometry.height }]}>
        <VennCircles width={width} shadedRegions={shadedRegions} />
        {onToggleRegion && (
          // The checkboxes are rectangles; this resolves a tap in the curved remainder of a region.
          <View
            style={StyleSheet.absoluteFill}
            onStartShouldSetResponder={() => true}
            onResponderRelease={({ nativeEvent: { locationX, locationY } }) =>
              onToggleRegion(findRegionAt(geometry, locationX, locationY))
            }
          />
        )}
        {INNER_REGIONS.map(region =>
          renderRegion(region, [styles.innerRegion, { width: geometry.radius }]),
        )}
      </View>
      {renderRegion('neither', styles.outerRegion)}
    </View>
  );

  return onToggleRegion ? (
    <View role="group" aria-label={description} onLayout={onLayout}>
      {diagram}
    </View>
  ) : (
    <AccessibleImage description={description} onLayout={onLayout}>
      {diagram}
    </AccessibleImage>
  );
}

interface VennCirclesProps {
  width: number;
  shadedRegions: readonly VennRegion[];
}

function VennCircles({ width, shadedRegions }: VennCirclesProps): ReactElement {
  const colors = useColors();
  const geometry = getVennGeometry(width);
  const { height, radius, leftX, rightX, centerY } = geometry;
  const layer = { width, height, style: StyleSheet.absoluteFill };
  const outline = { cy: centerY, r: radius, fill: 'none', strokeWidth: 2.5 };
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg {...layer}>
        <Circle cx={leftX} cy={centerY} r={radius} fill={colors.surface} />
        <Circle cx={rightX} cy={centerY} r={radius} fill={colors.surface} />
      </Svg>
      {INNER_REGIONS.map(region => (
        <Fade key={region} isVisible={shadedRegions.includes(region)} style={layer.style}>
          <Svg {...layer}>
            <Path d={getRegionPath(geometry, region)} fill={colors.primaryMuted} />
          </Svg>
        </Fade>
      ))}
      <Svg {...layer}>
        <Circle {...outline} cx={leftX} stroke={colors.primary} />
        <Circle {...outline} cx={rightX} stroke={colors.observed} />
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  sampleSpace: {
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: RADII.sm,
    backgroundColor: colors.surfaceMuted,
  },
  outerShading: { position: 'absolute', inset: 0, backgroundColor: colors.primaryMuted },
  setLabels: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.sm,
    paddingHorizontal: '12%',
    paddingTop: SPACING.sm,
    paddingBottom: 2,
  },
  setLabel: { flex: 1, textAlign: 'center' },
  innerRegions: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  innerRegion: { alignItems: 'center', justifyContent: 'center', gap: 2 },
  outerRegion: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.sm,
  },
  touchTarget: { minHeight: MIN_TOUCH_SIZE },
}));

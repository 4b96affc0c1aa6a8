import { curveLinear } from 'd3-shape';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useAnimatedReaction } from 'react-native-reanimated';
import { LineChart as WagmiChart } from 'react-native-wagmi-charts';
import { scheduleOnRN } from 'react-native-worklets';
import { DURATIONS_MS } from '../motion/useAnimatedNumber';
import { type ColorName, useColors } from '../theme/colors';
import { useDisplayScale } from '../theme/displayScale';
import type { ChartAxes, ChartPoint, PlotLayout } from './lineChartLayout';

/** react-native-wagmi-charts subtracts this from its `height`, for labels that are not used here. */
const RESERVED_HEIGHT = 40;
/** Keeps the stroke from being clipped at the ends of the y axis. */
const Y_GUTTER = 8;
/** A touch that moves sooner scrolls the screen. */
const SCRUB_DELAY_MS = 150;

interface ScrubObserverProps {
  /** Receives null when the touch ends. */
  onScrub: (pointIndex: number | null) => void;
}

interface LineChartPathProps extends ScrubObserverProps {
  points: readonly ChartPoint[];
  axes: ChartAxes;
  layout: PlotLayout;
  color: ColorName;
}

/** The line and its scrub gesture, laid over the plot area. */
export function LineChartPath({
  points,
  axes: { xDomain, yTicks },
  layout: { left, right, top, plotHeight },
  color,
  onScrub,
}: LineChartPathProps): ReactElement {
  const colors = useColors();
  const displayScale = useDisplayScale();
  const data = useMemo(() => points.map(({ x, y }) => ({ timestamp: x, value: y })), [points]);
  const height = plotHeight + 2 * Y_GUTTER;

  return (
    <WagmiChart.Provider
      data={data}
      xDomain={xDomain}
      yRange={{ min: yTicks[0].value, max: yTicks[yTicks.length - 1].value }}
    >
      <WagmiChart
        width={right - left}
        height={height + RESERVED_HEIGHT}
        yGutter={Y_GUTTER}
        shape={curveLinear}
        style={[styles.chart, { left, top: top - Y_GUTTER, height }]}
      >
        <WagmiChart.Path
          color={colors[color]}
          width={2.25 * displayScale}
          animateOnMount="foreground"
          mountAnimationDuration={DURATIONS_MS.long}
          pathProps={{ strokeLinejoin: 'round' }}
        />
        {/* Without snapToPoint the cursor ignores xDomain. */}
        <WagmiChart.Cursor type="line" snapToPoint minDurationMs={SCRUB_DELAY_MS}>
          <ScrubObserver onScrub={onScrub} />
        </WagmiChart.Cursor>
      </WagmiChart>
    </WagmiChart.Provider>
  );
}

// With snapToPoint, currentIndex can be set after the touch has ended, so isActive is read too.
function ScrubObserver({ onScrub }: ScrubObserverProps): null {
  const { isActive, currentIndex } = WagmiChart.useChart();
  useAnimatedReaction(
    () => (isActive.get() && currentIndex.get() >= 0 ? currentIndex.get() : null),
    (pointIndex, previousIndex) => {
      if (pointIndex !== previousIndex) {
        scheduleOnRN(onScrub, pointIndex);
      }
    },
  );
  return null;
}

const styles = StyleSheet.create({ chart: { position: 'absolute', overflow: 'hidden' } });

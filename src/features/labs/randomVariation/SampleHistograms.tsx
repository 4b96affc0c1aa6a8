import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { RepeatedSample } from '../../../experiments/repeatedSamples';
import { formatInteger } from '../../../format/formatNumber';
import { convertToNumber, type Ratio } from '../../../probability/ratio';
import { Card } from '../../../ui/layout/Card';
import { Grid } from '../../../ui/layout/Grid';
import { useWindowClass } from '../../../ui/layout/useWindowClass';
import { AppText } from '../../../ui/text/AppText';
import { ProportionHistogram } from './ProportionHistogram';
import { binSuccessCounts, calculateSharedAxis, type HistogramBin } from './sampleHistogram';
import { formatProportionRange } from './variationWording';

const PHONE_PLOT_HEIGHT = 68;
/** The share of the window's height that each plot takes on a tablet. */
const PLOT_HEIGHT_SHARE = { stacked: 0.12, sideBySide: 0.4 };

interface SampleHistogramsProps {
  samples: readonly RepeatedSample[];
  theoretical: Ratio;
}

export function SampleHistograms({ samples, theoretical }: SampleHistogramsProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const { isTablet, isWide } = useWindowClass();
  const isSideBySide = isWide && width > height;
  const heightShare = PLOT_HEIGHT_SHARE[isSideBySide ? 'sideBySide' : 'stacked'];
  const probability = convertToNumber(theoretical);
  const axis = calculateSharedAxis(samples, probability);

  return (
    <Grid columnCount={isSideBySide ? samples.length : 1}>
      {samples.map(sample => {
        const { sampleSize, middleRange } = sample;
        const bins = binSuccessCounts(sample, axis, probability);
        return (
          <Card
            key={sampleSize}
            title={`${formatInteger(sampleSize)} trials`}
            titleAccessory={
              <AppText preset="caption" color="textMuted" style={isSideBySide && styles.ownLine}>
                {`Middle 95%: ${formatProportionRange(middleRange, sampleSize)}`}
              </AppText>
            }
          >
            <ProportionHistogram
              description={describeBins(bins, sampleSize)}
              sample={sample}
              bins={bins}
              axis={axis}
              theoretical={theoretical}
              plotHeight={isTablet ? height * heightShare : PHONE_PLOT_HEIGHT}
            />
          </Card>
        );
      })}
    </Grid>
  );
}

function describeBins(bins: readonly HistogramBin[], sampleSize: number): string {
  const binTexts = bins.map(
    bin => `${bin.repeatCount} gave ${formatProportionRange(bin, sampleSize)}`,
  );
  return `Repeats of ${formatInteger(sampleSize)} trials: ${binTexts.join(', ')}.`;
}

// Keeps neighboring plots level, whatever the length of each caption.
const styles = StyleSheet.create({ ownLine: { width: '100%' } });

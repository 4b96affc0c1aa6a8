import type { ReactElement } from 'react';
import { View, useWindowDimensions } from 'react-native';
import type { RouletteParams } from '../../../experiments/labs/roulette';
import { POCKET_COUNT } from '../../../experiments/labs/rouletteWheel';
import { formatList } from '../../../experiments/wording';
import { useMeasuredWidth } from '../../../ui/layout/useMeasuredWidth';
import { AppText } from '../../../ui/text/AppText';
import { StackedFraction } from '../../../ui/text/StackedFraction';
import { DisplayScaleContext } from '../../../ui/theme/displayScale';
import { useFontScale } from '../../../ui/theme/fontScale';
import { describeEvent } from './describeEvent';
import { EventWheel } from './EventWheel';

/** The wheel size at which its text has the presets' sizes. */
const BASE_SIZE = 320;
const MIN_SIZE = 270;
const MAX_WINDOW_HEIGHT_SHARE = 0.6;

/** The wheel with the event's theoretical probability in its middle. */
export function ProbabilityWheel({ params }: { params: RouletteParams }): ReactElement {
  const { width, onLayout } = useMeasuredWidth();
  const windowHeight = useWindowDimensions().height;
  const fontScale = useFontScale();
  const { label, pockets, percentage, probabilityText } = describeEvent(params);
  const size = Math.min(width, Math.max(MIN_SIZE, windowHeight * MAX_WINDOW_HEIGHT_SHARE));
  // The text must fit the wheel whatever the font scale. EventPicker repeats it as scalable text.
  const textScale = size / BASE_SIZE / fontScale;
  const pocketList = formatList(pockets, 'and') || 'none';

  return (
    <View onLayout={onLayout}>
      <EventWheel
        params={params}
        size={size}
        description={`Wheel of ${POCKET_COUNT} equally likely pockets. ${label}: ${probabilityText}. Marked pockets: ${pocketList}.`}
      >
        <DisplayScaleContext value={textScale}>
          <AppText
            preset="label"
            color="textMuted"
            align="center"
            style={{ maxWidth: size * 0.34 }}
          >
            {label}
          </AppText>
          <StackedFraction numerator={String(pockets.length)} denominator={String(POCKET_COUNT)} />
          <AppText preset="heading">{percentage}</AppText>
        </DisplayScaleContext>
      </EventWheel>
    </View>
  );
}

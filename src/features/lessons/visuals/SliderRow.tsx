import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ValueSlider } from '../../../ui/controls/ValueSlider';
import { useWindowClass } from '../../../ui/layout/useWindowClass';
import { AppText } from '../../../ui/text/AppText';
import { useDisplayScale } from '../../../ui/theme/displayScale';
import { useFontScale } from '../../../ui/theme/fontScale';

interface SliderRowProps extends ComponentProps<typeof ValueSlider> {
  caption: string;
  /** Fixed, so that the track does not move under the finger when the caption changes. */
  captionWidth: number;
}

export function SliderRow({ caption, captionWidth, ...sliderProps }: SliderRowProps): ReactElement {
  const { hasLargeText } = useWindowClass();
  const width = captionWidth * useFontScale() * useDisplayScale();
  return (
    <View style={!hasLargeText && styles.row}>
      <AppText aria-hidden preset="bodyStrong" style={!hasLargeText && { width }}>
        {caption}
      </AppText>
      <View style={!hasLargeText && styles.slider}>
        <ValueSlider {...sliderProps} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  slider: { flex: 1 },
});

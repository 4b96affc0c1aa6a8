import { useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';
import { MAX_TEXT_WIDTH, SPACING } from '../theme/dimensions';

interface MeasuredWidth {
  width: number;
  onLayout: (event: LayoutChangeEvent) => void;
}

/** Starts at the inner width of a card, so that the first frame is not blank. */
export function useMeasuredWidth(): MeasuredWidth {
  const windowWidth = useWindowDimensions().width;
  const [width, setWidth] = useState(Math.min(windowWidth, MAX_TEXT_WIDTH) - 4 * SPACING.lg);

  function onLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that is covered in the stack can report a width of 0.
    if (layout.width > 0) {
      setWidth(layout.width);
    }
  }

  return { width, onLayout };
}

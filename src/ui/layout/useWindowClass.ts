import { useWindowDimensions } from 'react-native';

interface WindowClass {
  /** Under 360 points, such as a 320×568 phone. */
  isNarrow: boolean;
  /** Room for two columns: a tablet, or a phone in landscape. */
  isWide: boolean;
  isTablet: boolean;
  /** The system font scale needs rows to stack. */
  hasLargeText: boolean;
}

export function useWindowClass(): WindowClass {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isNarrow: width < 360,
    isWide: width >= 720,
    isTablet: Math.min(width, height) >= 600,
    hasLargeText: fontScale >= 1.3,
  };
}

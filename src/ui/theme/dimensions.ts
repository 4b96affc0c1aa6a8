import { Platform } from 'react-native';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADII = { sm: 12, md: 16, lg: 20, full: 999 };
export const MIN_TOUCH_SIZE = Platform.OS === 'android' ? 48 : 44;
export const MAX_TEXT_WIDTH = 640;

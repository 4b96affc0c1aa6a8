import { Dimensions } from 'react-native';

export function setWindowSize({ width = 390, height = 844, fontScale = 1 } = {}) {
  const metrics = { width, height, fontScale, scale: 3 };
  Dimensions.set({ window: metrics, screen: metrics });
}

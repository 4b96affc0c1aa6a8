import { renderHook } from '@testing-library/react-native';
import { setWindowSize } from '../../../test/setWindowSize';
import { useFontScale } from './fontScale';

test.each([
  [1, 1],
  [1.5, 1.5],
  [3.571, 2],
])('a system fontScale of %d gives %d', (fontScale, expected) => {
  setWindowSize({ fontScale });

  expect(renderHook(useFontScale).result.current).toBe(expected);
});

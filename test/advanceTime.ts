import { act } from '@testing-library/react-native';

/** Requires jest.useFakeTimers(). */
export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

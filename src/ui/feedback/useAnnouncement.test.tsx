import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { useAnnouncement } from './useAnnouncement';

test('queues its message behind the current speech', () => {
  renderHook(() => useAnnouncement('Enter a number'));

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
    'Enter a number',
    { queue: true },
  );
});

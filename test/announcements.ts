import { AccessibilityInfo } from 'react-native';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions);

export function clearAnnouncements() {
  announce.mockClear();
}

/** The messages sent to the screen reader, oldest first. */
export function listAnnouncements() {
  return announce.mock.calls.map(([message]) => message);
}

import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { VisualFrame } from './VisualFrame';

const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

beforeEach(() => {
  announce.mockClear();
  render(<VisualFrame summary="0 balls" />);
});

test('does not announce the initial summary', () => {
  expect(announce).not.toHaveBeenCalled();
});

test('announces a changed summary', () => {
  screen.rerender(<VisualFrame summary="1 ball" />);

  expect(announce.mock.calls).toEqual([['1 ball']]);
});

test('announces only the last summary of a busy period', () => {
  screen.rerender(<VisualFrame summary="1 ball" isBusy />);
  screen.rerender(<VisualFrame summary="2 balls" />);

  expect(announce.mock.calls).toEqual([['2 balls']]);
});

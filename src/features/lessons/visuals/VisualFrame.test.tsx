import { render, screen } from '@testing-library/react-native';
import { clearAnnouncements, listAnnouncements } from '../../../../test/announcements';
import { VisualFrame } from './VisualFrame';

beforeEach(() => {
  clearAnnouncements();
  render(<VisualFrame summary="0 balls" />);
});

test('does not announce the initial summary', () => {
  expect(listAnnouncements()).toEqual([]);
});

test('announces a changed summary', () => {
  screen.rerender(<VisualFrame summary="1 ball" />);

  expect(listAnnouncements()).toEqual(['1 ball']);
});

test('announces only the last summary of a busy period', () => {
  screen.rerender(<VisualFrame summary="1 ball" isBusy />);
  screen.rerender(<VisualFrame summary="2 balls" />);

  expect(listAnnouncements()).toEqual(['2 balls']);
});

import { fireEvent, render, screen } from '@testing-library/react-native';
import { Dialog } from './Dialog';

test.each([
  ['Android back', 'requestClose'],
  ['the VoiceOver escape gesture', 'accessibilityEscape'],
])('cancels on %s', (_name, eventName) => {
  const calls = [];
  render(
    <Dialog
      title="Reset?"
      message="Erases data."
      confirmLabel="Reset"
      onConfirm={() => calls.push('confirm')}
      onCancel={() => calls.push('cancel')}
    />,
  );

  fireEvent(screen.getByText('Erases data.'), eventName);

  expect(calls).toEqual(['cancel']);
});

import { render, screen } from '@testing-library/react-native';
import { Keyboard, View } from 'react-native';
import { Overlay } from './Overlay';

function renderOverlay() {
  render(
    <Overlay title="Notice" closesOnBackdropPress onClose={jest.fn()} style={null}>
      <View />
    </Overlay>,
  );
}

test('opens without a native transition, so that it can close at any moment', () => {
  renderOverlay();

  expect(screen.getByLabelText('Notice')).toHaveProp('animationType', 'none');
});

test('dismisses the keyboard when it opens', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  renderOverlay();

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

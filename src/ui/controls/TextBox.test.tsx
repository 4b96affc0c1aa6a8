import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { TextBox } from './TextBox';

function renderNumberBox() {
  render(
    <TextBox label="Count" value="12" keypad="integer" maxLength={6} onChangeText={jest.fn()} />,
  );
  return screen.getByLabelText('Count');
}

test('selects a number when it gains focus', () => {
  expect(renderNumberBox()).toHaveProp('selectTextOnFocus', true);
});

test('turns selectTextOnFocus off while focused on Android, where a layout would select again', () => {
  const textBox = renderNumberBox();

  fireEvent(textBox, 'focus');

  expect(textBox).toHaveProp('selectTextOnFocus', Platform.OS !== 'android');
});

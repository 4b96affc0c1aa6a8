import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { setWindowSize } from '../../../test/setWindowSize';
import { Screen } from './Screen';

function isFooterRaisedByKeyboard(windowSize) {
  setWindowSize(windowSize);
  render(
    <Screen footer={<Text>Run</Text>}>
      <Text>Form</Text>
    </Screen>,
  );
  return screen.root.find(node => 'offset' in node.props).props.enabled;
}

test.each([
  { width: 320, height: 568, fontScale: 1 },
  { width: 390, height: 844, fontScale: 2 },
])('raises the footer above the keyboard at %j', windowSize => {
  expect(isFooterRaisedByKeyboard(windowSize)).toBe(true);
});

test.each([
  { width: 844, height: 390, fontScale: 1 },
  { width: 320, height: 568, fontScale: 2 },
])('leaves the space above the keyboard to the field at %j', windowSize => {
  expect(isFooterRaisedByKeyboard(windowSize)).toBe(false);
});

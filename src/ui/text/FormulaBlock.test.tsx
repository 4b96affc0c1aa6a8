import { render, screen } from '@testing-library/react-native';
import { setWindowSize } from '../../../test/setWindowSize';
import { FormulaBlock } from './FormulaBlock';

test.each([
  [1, '       = '],
  [2, '= '],
])('at a fontScale of %d, an indented step starts with %j', (fontScale, expected) => {
  setWindowSize({ fontScale });

  render(<FormulaBlock lines={['C(52,5)', '       = 2,598,960']} />);

  expect(screen.getByText('=')).toHaveProp('children', expected);
});

import { screen } from '@testing-library/react-native';
import { pressControl, renderVisual } from '../../../../test/renderVisual';

test.each([
  ['Everyone', 'P(allergic) = 10/100 = 1/10'],
  ['Allergic', 'P(positive given allergic) = 9/10'],
  ['Tested positive', 'P(allergic given positive) = 9/27 = 1/3'],
])('conditions on "%s" to give %s', (conditionName, expected) => {
  renderVisual('conditionDots');

  pressControl('radio', conditionName);

  expect(screen.root).toHaveTextContent(expected, { exact: false });
});

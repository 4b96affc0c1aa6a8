import { fireEvent, render, screen } from '@testing-library/react-native';
import { ValueSlider } from './ValueSlider';

test.each([
  ['increment', 50, 55],
  ['decrement', 50, 45],
  ['increment', 100, 100],
  ['decrement', 0, 0],
])('the %s accessibility action changes %d to %d', (actionName, value, expectedValue) => {
  const onChange = jest.fn();
  render(
    <ValueSlider
      label="Chance"
      value={value}
      valueText={`${value}%`}
      minValue={0}
      maxValue={100}
      step={5}
      onChange={onChange}
    />,
  );

  fireEvent(screen.getByRole('adjustable', { name: 'Chance' }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });

  expect(onChange).toHaveBeenCalledWith(expectedValue);
});

import { fireEventAsync, screen } from '@testing-library/react-native';
import { getRunButton, openLab, toggleFaces } from '../../../../test/labActions';
import { enterText, pressButton, selectOption } from '../../../../test/renderApp';

beforeEach(() => openLab('One die'));

describe('an empty estimate', () => {
  test('disables Run', () => {
    expect(getRunButton()).toBeDisabled();
  });

  test('gets a prompt instead of an error', () => {
    expect(screen.getByRole('button', { name: 'Make your estimate first' })).toBeOnTheScreen();
    expect(screen.queryByText('Enter your estimate')).toBeNull();
  });

  test('still allows stepping through trials', () => {
    expect(screen.getByRole('button', { name: 'Step through trials' })).toBeEnabled();
  });
});

describe.each([
  ['101', 'Enter 0% to 100%'],
  ['half', 'Type it like 25, 12.5% or 1/6'],
])('the estimate "%s"', (text, expectedMessage) => {
  beforeEach(() => enterText('Your estimate', text));

  test('disables Run', () => {
    expect(getRunButton()).toBeDisabled();
  });

  test('shows its message', () => {
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});

test.each([
  ['0.3', 'Read as 0.3%'],
  ['1/6', 'Read as 16.67%'],
])('the estimate "%s" is echoed as "%s"', async (text, expectedText) => {
  await enterText('Your estimate', text);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('the slider writes a whole percentage into the estimate', async () => {
  await enterText('Your estimate', '1/6');

  await fireEventAsync(screen.getByLabelText('Estimate slider'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(screen.getByLabelText('Your estimate')).toHaveDisplayValue('18%');
});

test('a preset sets the sample size', async () => {
  await selectOption('100,000');

  expect(getRunButton()).toHaveAccessibleName('Run 100,000 trials');
});

test('a typed sample size selects its preset', async () => {
  await enterText('Sample size', '10 000');

  expect(screen.getByRole('radio', { name: '10,000' })).toBeChecked();
});

test('the theoretical value starts hidden', () => {
  expect(screen.queryByText('16.67%')).toBeNull();
});

test('the revealed theoretical value follows the parameters', async () => {
  await pressButton('Show the theoretical value');

  await toggleFaces([2, 4]);

  expect(screen.getByText('1/2 = 0.5')).toBeOnTheScreen();
});

test('invalid parameters leave no stale theoretical value', async () => {
  await pressButton('Show the theoretical value');

  await toggleFaces([6]);

  expect(screen.queryByText('16.67%')).toBeNull();
});

test('invalid parameters disable stepping through trials', async () => {
  await toggleFaces([6]);

  expect(screen.getByRole('button', { name: 'Step through trials' })).toBeDisabled();
});

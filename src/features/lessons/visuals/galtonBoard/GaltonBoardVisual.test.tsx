import { screen } from '@testing-library/react-native';
import { advanceTime } from '../../../../../test/advanceTime';
import { createCyclicRandom, pressControl, renderVisual } from '../../../../../test/renderVisual';

const LEFT = 0;
const RIGHT = 0.5;
const PATH_TO_BIN_3 = [RIGHT, LEFT, LEFT, RIGHT, RIGHT, LEFT, LEFT, LEFT];
const EMPTY_BINS = /0, 0, 0, 0, 0, 0, 0, 0, 0$/;

beforeEach(() => {
  jest.useFakeTimers();
  renderVisual('galtonBoard', createCyclicRandom(PATH_TO_BIN_3));
});

afterEach(() => jest.useRealTimers());

test('does not count a ball that is still falling', async () => {
  pressControl('button', 'Drop 1 ball');

  await advanceTime(1000);

  expect(screen.getByRole('img', { name: EMPTY_BINS })).toBeOnTheScreen();
});

test('counts each ball in the bin at the end of its path', async () => {
  pressControl('button', 'Drop 10 balls');

  await advanceTime(4000);

  expect(screen.getByRole('img', { name: /0, 0, 0, 10, 0, 0, 0, 0, 0$/ })).toBeOnTheScreen();
});

test('prints the path of the last ball to land', async () => {
  pressControl('button', 'Drop 1 ball');

  await advanceTime(2000);

  expect(screen.getByText('R L L R R L L L → bin 3')).toBeOnTheScreen();
});

test('discards falling balls when the board is emptied', async () => {
  pressControl('button', 'Drop 10 balls');
  await advanceTime(2000);

  pressControl('button', 'Empty the board');
  await advanceTime(2000);

  expect(screen.getByRole('img', { name: EMPTY_BINS })).toBeOnTheScreen();
});

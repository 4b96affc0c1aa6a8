import { screen } from '@testing-library/react-native';
import { createTestServices } from '../../test/createTestServices';
import { openHomeTile, pressButton, renderApp } from '../../test/renderApp';

test('starts at the Home hub', async () => {
  await renderApp();

  expect(screen.getByRole('heading', { name: 'Probability Lab' })).toBeOnTheScreen();
});

describe('a render error', () => {
  beforeEach(async () => {
    // React reports every error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation(() => {});
    const generateRandomNumber = () => {
      throw new Error('generateRandomNumber failed');
    };
    await renderApp(createTestServices({ generateRandomNumber }));
    // This screen generates its sample spins while it renders.
    await openHomeTile('Streak Lab');
  });

  afterEach(() => console.error.mockRestore());

  test('shows the recovery screen', () => {
    expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
  });

  test('recovers to Home', async () => {
    await pressButton('Back to Home');

    expect(screen.getByRole('heading', { name: 'Probability Lab' })).toBeOnTheScreen();
  });
});

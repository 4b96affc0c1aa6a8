import { screen } from '@testing-library/react-native';
import { renderApp } from '../../test/renderApp';

test('starts at the Home hub', async () => {
  await renderApp();

  expect(screen.getByRole('heading', { name: 'Probability Lab' })).toBeOnTheScreen();
});

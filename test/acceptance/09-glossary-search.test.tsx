import { screen } from '@testing-library/react-native';
import { enterText, openHomeTile, renderApp } from '../renderApp';

test('a search for "xyzq" shows "No terms found"', async () => {
  await renderApp();
  await openHomeTile('Glossary');

  await enterText('Search terms', 'xyzq');

  expect(screen.getByText('No terms found')).toBeOnTheScreen();
});

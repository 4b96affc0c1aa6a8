import { screen } from '@testing-library/react-native';
import { getLessons } from '../../src/content/lessons';
import { openHomeTile, pressButton, renderApp, restartApp } from '../renderApp';

test('after a restart, the Continue card opens lesson 3 at step 4', async () => {
  const services = await renderApp();
  await openHomeTile('Lessons');
  await pressButton(/^3\. /);
  await pressButton('Next');
  await pressButton('Next');
  await pressButton('Next');

  await restartApp(services);
  await pressButton(/^Continue · Lesson 3,.*Step 4 of/);

  expect(screen.getByRole('heading', { name: getLessons()[2].steps[3].title })).toBeOnTheScreen();
});

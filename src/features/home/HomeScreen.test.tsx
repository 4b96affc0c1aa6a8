import { screen } from '@testing-library/react-native';
import { createTestServices } from '../../../test/createTestServices';
import { pressButton, renderApp, restartApp } from '../../../test/renderApp';
import { seedStorage } from '../../../test/seedStorage';
import { getLessons } from '../../content/lessons';

test('opens lesson 1 from the card on first launch', async () => {
  await renderApp();

  await pressButton(/^Start here/);

  expect(screen.getByRole('heading', { name: getLessons()[0].steps[0].title })).toBeOnTheScreen();
});

test('leads to the challenges once every lesson is completed', async () => {
  const services = createTestServices();
  await seedStorage(services, storage =>
    getLessons().forEach(({ id }) => storage.completeLesson(id)),
  );
  await renderApp(services);

  await pressButton(/^Course completed/);

  expect(screen.getAllByRole('button', { name: /Not tried/ })).toHaveLength(12);
});

test('explains the education notice on first launch', async () => {
  await renderApp();

  expect(screen.getByText(/mathematical models/)).toBeOnTheScreen();
});

test('keeps only the one-line notice after it is acknowledged', async () => {
  const services = await renderApp();

  await pressButton('Got it');
  await restartApp(services);

  expect(screen.getByText(/real money/)).toHaveTextContent(
    'For education only. No real money is involved.',
  );
});

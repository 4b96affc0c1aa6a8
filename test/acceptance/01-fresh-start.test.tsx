import { screen } from '@testing-library/react-native';

import { openHomeTile, renderApp } from '../renderApp';

test.each(['Run a lab or start a lesson', 'Lessons: 0 of 12 completed'])(
  'after a fresh install, Review shows "%s"',
  async expectedText => {
    await renderApp();

    await openHomeTile('Review');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

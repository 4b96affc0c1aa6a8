import { screen } from '@testing-library/react-native';
import { enterText, openHomeTile, pressButton, renderApp } from '../../../test/renderApp';
import { findGlossaryTerm } from '../../content/glossary';
import { findLesson } from '../../content/lessons';
import { LIGHT_COLORS } from '../../ui/theme/colors';

const TERM = findGlossaryTerm('independent-events');
const getTermRows = () => screen.getAllByRole('button', { name: /: / });

beforeEach(async () => {
  await renderApp();
  await openHomeTile('Glossary');
});

test('lists 35 terms', () => {
  expect(getTermRows()).toHaveLength(35);
});

test('highlights the match of a query typed with accents, capitals and spaces', async () => {
  await enterText('Search terms', '  VÉNN ');

  expect(screen.getByText('Venn')).toHaveStyle({ backgroundColor: LIGHT_COLORS.highlight });
});

test('lists every term again after Clear search', async () => {
  await enterText('Search terms', 'xyzq');

  await pressButton('Clear search');

  expect(getTermRows()).toHaveLength(35);
});

test('opens a term with its example', async () => {
  await pressButton(/^Independent events:/);

  expect(screen.getByText(`Example: ${TERM.example}`)).toBeOnTheScreen();
});

test('opens the related lesson of a term', async () => {
  await pressButton(/^Independent events:/);

  await pressButton(/^Related lesson/);

  expect(
    screen.getByRole('heading', { name: findLesson(TERM.lessonId).steps[0].title }),
  ).toBeOnTheScreen();
});

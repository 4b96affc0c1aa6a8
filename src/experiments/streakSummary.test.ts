import { createPocketGenerator, createTestStreak } from '../../test/createTestStreak';
import { formatStreakSummary } from './streakSummary';

test('summarizes a run, without the streak lengths that no spin followed', () => {
  const pockets = [1, 3, 2, 0, 5, 4, 4, 7, 9, 6];
  const generateRandomNumber = createPocketGenerator(index => pockets[index % pockets.length]);

  const { run } = createTestStreak({ sampleSize: 10, generateRandomNumber });

  expect(formatStreakSummary(run).split('\n')).toEqual([
    'Probability Lab: Streak Lab',
    'Event: Red',
    'Spins: 10',
    'Longest run: 2',
    'Expected longest run: 2.71',
    'Theoretical: 48.65% (18/37)',
    'Observed: 50% (5 of 10)',
    'Observed after 1 in a row: 40% (2 of 5)',
    'Observed after 2 in a row: 0% (0 of 2)',
    'Every spin is independent. Clusters are a normal part of randomness.',
  ]);
});

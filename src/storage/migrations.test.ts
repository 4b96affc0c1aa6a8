import { sum } from 'd3-array';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { createTestServices } from '../../test/createTestServices';
import { executeSql } from '../../test/seedStorage';
import { analyzeRun } from '../experiments/analyzeRun';
import { isStreakRun } from '../experiments/streakRun';
import { openStorage, type AppStorage } from './appStorage';
import { FORMAT_VERSION } from './migrations';

async function openFixture(formatVersion: number) {
  const fixturePath = path.join(
    __dirname,
    `../../test/fixtures/storage-format-${formatVersion}.sql`,
  );
  const services = createTestServices();
  await executeSql(services, readFileSync(fixturePath, 'utf8'));
  return openStorage(services);
}

test('FORMAT_VERSION has a fixture', async () => {
  expect((await openFixture(FORMAT_VERSION)).getRunCount()).toBeGreaterThan(0);
});

describe('a database of format version 1', () => {
  let storage: AppStorage;

  beforeAll(async () => {
    storage = await openFixture(1);
  });

  test('keeps the exact theoretical value of every run', () => {
    const values = storage
      .listRuns()
      .map(run => `${run.config.labType} ${analyzeRun(run).theoretical.toFraction()}`);

    expect(values).toEqual([
      'binary 1/2',
      'die 1/6',
      'twoDice 1/6',
      'cards 997/1700',
      'ballBag 3/10',
      'weighted 1/2',
      'roulette 18/37',
      'cards 352/833',
      'ballBag 13/25',
      'roulette 1/37',
      'roulette 3/37',
      'roulette 18/37',
    ]);
  });

  // counts are stored by outcomeIndex, so reordering a lab's outcomes needs a migration.
  test('has counts that match the order of outcomes', () => {
    const runs = storage.listRuns();

    const successCounts = runs.map(run => {
      const { outcomes } = analyzeRun(run).experiment;
      return sum(run.counts.filter((_count, index) => outcomes[index].isSuccess));
    });

    expect(successCounts).toEqual(runs.map(run => run.successes));
  });

  test('keeps the streak run', () => {
    expect(storage.listRuns().filter(isStreakRun)).toHaveLength(1);
  });

  test('keeps lesson progress', () => {
    expect(storage.listLessonProgress()).toMatchObject([
      { lessonId: 'how-likely', status: 'completed', answers: { 'check-1': 2, 'check-2': 0 } },
      { lessonId: 'counting-outcomes', status: 'in_progress', stepIndex: 3 },
    ]);
  });

  test('keeps the challenge attempt', () => {
    expect(storage.listChallengeAttempts()).toMatchObject([
      { challengeId: 'how-likely', score: 4, total: 5 },
    ]);
  });

  test('keeps the app state', () => {
    expect(storage.getAppState()).toEqual({
      lastLessonId: 'counting-outcomes',
      lastStepIndex: 3,
      seenEducationNotice: true,
    });
  });
});

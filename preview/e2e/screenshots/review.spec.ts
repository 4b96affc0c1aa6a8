import type { Page } from '@playwright/test';
import { range } from 'd3-array';

import { getChallenges } from '../../../src/content/challenges';
import type { AppStorage } from '../../../src/storage/appStorage';
import { createTestRun } from '../../../test/createTestRun';
import { createTestStreak } from '../../../test/createTestStreak';
import {
  createCardPatternSetup,
  createRouletteSetup,
  createWeightedSetup,
} from '../../../test/labSetups';
import { ONE_SETUP_PER_LAB } from '../../../test/oneSetupPerLab';
import { captureState } from '../captureState';
import { openWithRecords } from '../databaseActions';
import { openHomeTile, pressButton, test } from '../previewTest';

const ESTIMATES = ['0.67', '0.3', '0.31', '0.5', '0.36', '0.45', '0.5'];

test.use({ timezoneId: 'UTC' });

/** Saves one run per entry of `marchTimes`, such as "14T09:30", each from the next lab. */
function saveRuns(storage: AppStorage, marchTimes: string[]) {
  marchTimes.forEach((time, index) => {
    const [setup, estimate] = [ONE_SETUP_PER_LAB[index], ESTIMATES[index]];
    const sampleSize = 10 ** (3 + (index % 3));
    storage.saveRun(createTestRun({ setup, estimate, sampleSize, createdAt: `2026-03-${time}Z` }));
  });
}

function saveCourseProgress(storage: AppStorage, topicCount: number) {
  getChallenges()
    .slice(0, topicCount)
    .forEach(({ id, lessonId }, index) => {
      storage.completeLesson(lessonId);
      storage.saveChallengeAttempt({ challengeId: id, score: 5 - (index % 6), total: 5 });
    });
}

async function openReview(page: Page, applyChanges: (storage: AppStorage) => void, sql?: string) {
  await page.clock.setSystemTime('2026-03-14T12:00Z');
  await openWithRecords(page, applyChanges, sql);
  await openHomeTile(page, 'Review');
}

test('Review with no data', async ({ page }) => {
  await openReview(page, () => {});
  await captureState(page, 'review-empty');
});

test('Review with progress and no runs', async ({ page }) => {
  await openReview(page, storage => saveCourseProgress(storage, 1));
  await captureState(page, 'review-no-runs');
});

test('Review with one run', async ({ page }) => {
  await openReview(page, storage => saveRuns(storage, ['14T09:30']));
  await captureState(page, 'review-one-run');
  await pressButton(page, 'Reset all data');
  await page.getByRole('dialog').waitFor();
  await captureState(page, 'review-reset-dialog');
});

test('Review with several runs on one day', async ({ page }) => {
  await openReview(page, storage =>
    saveRuns(storage, ['14T09:30', '14T09:32', '14T09:37', '14T09:39', '14T09:44']),
  );
  await captureState(page, 'review-one-day');
  await pressButton(page, /^Delete At least one heart/);
  await captureState(page, 'review-undo');
});

test('Review with two weeks of data', async ({ page }) => {
  await openReview(page, storage => {
    saveRuns(storage, [
      '02T16:00',
      '03T16:00',
      '06T16:00',
      '08T16:00',
      '13T16:00',
      '14T09:00',
      '14T09:10',
    ]);
    storage.saveRun(createTestStreak().run);
    saveCourseProgress(storage, 3);
  });
  await captureState(page, 'review-populated');
});

test('Review with long labels, a long trend and an unreadable run', async ({ page }) => {
  function saveRecords(storage: AppStorage) {
    for (const dayIndex of range(0, 120, 2)) {
      const createdAt = new Date(Date.UTC(2025, 10, dayIndex)).toISOString();
      storage.saveRun(
        createTestRun({ estimate: `${100 - dayIndex / 2 - (dayIndex % 14)}/100`, createdAt }),
      );
    }
    const labels = ['Walks with a friend', 'Bus'];
    storage.saveRun(
      createTestRun({ setup: createWeightedSetup([1, 2], { labels }), sampleSize: 100_000 }),
    );
    storage.saveRun(
      createTestRun({ setup: createCardPatternSetup('sameSuitSequence'), estimate: '0' }),
    );
    storage.saveRun(
      createTestRun({ setup: createRouletteSetup('custom', [0, 7, 32]), estimate: null }),
    );
    saveCourseProgress(storage, 12);
  }

  await openReview(page, saveRecords, "INSERT INTO runs VALUES ('invalid', '{}')");
  await captureState(page, 'review-limits');
});

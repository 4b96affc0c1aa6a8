import { logger } from '../src/logging/logger';
import type { AppServices } from '../src/services/AppServices';
import { createSeededRandom } from './createSeededRandom';
import { createInMemoryDriver } from './inMemoryDatabase';

// Tests provoke failures on purpose. One that checks a log entry spies on the logger.
logger.disable();

/** Each result has its own database. Rendering the app again with it is a restart. */
export function createTestServices(overrides: Partial<AppServices> = {}): AppServices {
  return {
    ...createInMemoryDriver(),
    shareText: jest.fn(async () => {}),
    generateRandomNumber: createSeededRandom(),
    // Local noon, so that the date is the same in every time zone.
    getCurrentTime: () => new Date('2026-03-14T12:00:00'),
    ...overrides,
  };
}

import type { AppServices } from '../src/services/AppServices';
import { openStorage, type AppStorage } from '../src/storage/appStorage';

/** Commits the changes that `applyChanges` makes, as an earlier launch of the app would have. */
export async function seedStorage(
  services: AppServices,
  applyChanges: (storage: AppStorage) => void,
) {
  const storage = await openStorage(services);
  applyChanges(storage);
  await storage.waitForWrites();
  storage.closeConnection();
}

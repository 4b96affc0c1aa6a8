import { useEffect, useState } from 'react';

import { logger } from '../logging/logger';
import { useServices } from '../services/ServicesProvider';
import { createUnsavedStorage, openStorage, type AppStorage } from '../storage/appStorage';
import { getFailureCause, type FailureCause } from '../storage/storageFailure';

export type LoadAction = 'launch' | 'retry' | 'reset';

type LoadState =
  | { status: 'loading'; action: LoadAction }
  | { status: 'failed'; action: LoadAction; cause: FailureCause }
  | { status: 'ready'; storage: AppStorage };

interface StorageLoader {
  state: LoadState;
  retryLoad(): void;
  resetDatabase(): void;
  continueUnsaved(): void;
}

export function useStorageLoader(): StorageLoader {
  const services = useServices();
  const [state, setState] = useState<LoadState>({ status: 'loading', action: 'launch' });

  useEffect(() => {
    async function loadStorage(action: LoadAction): Promise<void> {
      try {
        if (action === 'reset') {
          await services.deleteDatabase();
        }
        setState({ status: 'ready', storage: await openStorage(services) });
      } catch (error) {
        logger.error(`Storage load failed (action=${action}):`, error);
        setState({ status: 'failed', action, cause: getFailureCause(error) });
      }
    }

    if (state.status === 'loading') {
      loadStorage(state.action);
    }
    // Android unmounts the app, but keeps its JavaScript runtime, when it destroys the activity.
    return state.status === 'ready' ? state.storage.closeConnection : undefined;
  }, [services, state]);

  return {
    state,
    retryLoad: () => setState({ status: 'loading', action: 'retry' }),
    resetDatabase: () => setState({ status: 'loading', action: 'reset' }),
    continueUnsaved: () => setState({ status: 'ready', storage: createUnsavedStorage(services) }),
  };
}

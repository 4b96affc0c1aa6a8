import type { ReactElement, ReactNode } from 'react';

import { StorageContext } from '../storage/hooks';
import { LoadFailureScreen } from './LoadFailureScreen';
import { LoadingScreen } from './LoadingScreen';
import { StorageBannerProvider } from './StorageBannerProvider';
import { useStorageLoader } from './useStorageLoader';

/** Renders `children` only once there is a storage, so that no write can precede the load. */
export function StorageGate({ children }: { children: ReactNode }): ReactElement {
  const { state, retryLoad, resetDatabase, continueUnsaved } = useStorageLoader();

  switch (state.status) {
    case 'loading':
      return <LoadingScreen />;
    case 'failed':
      return (
        <LoadFailureScreen
          cause={state.cause}
          failedAction={state.action}
          onRetry={retryLoad}
          onContinueUnsaved={continueUnsaved}
          onReset={resetDatabase}
        />
      );
    case 'ready':
      return (
        <StorageContext value={state.storage}>
          <StorageBannerProvider>{children}</StorageBannerProvider>
        </StorageContext>
      );
  }
}

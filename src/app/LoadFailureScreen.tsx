import type { ReactElement } from 'react';

import { ResetButton } from '../features/review/ResetButton';
import type { FailureCause } from '../storage/storageFailure';
import { Button } from '../ui/controls/Button';
import { Banner } from '../ui/feedback/Banner';
import { StatusMessage } from '../ui/feedback/StatusMessage';
import { useAnnouncement } from '../ui/feedback/useAnnouncement';
import { Screen } from '../ui/layout/Screen';
import type { LoadAction } from './useStorageLoader';

const EXPLANATIONS: Record<FailureCause, { title: string; message: string }> = {
  diskFull: {
    title: 'This device is full',
    message: 'There is no room to save your progress. Free some space, then retry.',
  },
  corrupt: {
    title: 'Your saved data is damaged',
    message: 'It cannot be read, and has been left as it is. Reset it to start saving again.',
  },
  newerFormat: {
    title: 'This app needs an update',
    message:
      'Your data was saved by a newer version and is unchanged. Update Probability Lab to open it.',
  },
  unknown: {
    title: 'Your saved data did not open',
    message: 'This may be temporary. Retry, or use the app without saving for now.',
  },
};

const FAILED_ACTION_MESSAGES = {
  retry: 'The retry did not work.',
  reset: 'The reset did not finish.',
};

interface LoadFailureScreenProps {
  cause: FailureCause;
  failedAction: LoadAction;
  onRetry: () => void;
  onContinueUnsaved: () => void;
  onReset: () => void;
}

export function LoadFailureScreen({
  cause,
  failedAction,
  onRetry,
  onContinueUnsaved,
  onReset,
}: LoadFailureScreenProps): ReactElement {
  const { title, message } = EXPLANATIONS[cause];
  useAnnouncement(title);

  const footer = (
    <>
      <Button label="Retry" onPress={onRetry} />
      <Button label="Continue without saving" variant="secondary" onPress={onContinueUnsaved} />
    </>
  );

  return (
    <Screen hasHeader={false} footer={footer}>
      {failedAction !== 'launch' && (
        <Banner tone="danger" message={FAILED_ACTION_MESSAGES[failedAction]} />
      )}
      <StatusMessage illustration="databaseAlert" title={title} message={message}>
        <ResetButton onReset={onReset} />
      </StatusMessage>
    </Screen>
  );
}

import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { Button } from '../ui/controls/Button';
import { StatusMessage } from '../ui/feedback/StatusMessage';
import { useAnnouncement } from '../ui/feedback/useAnnouncement';
import { Screen } from '../ui/layout/Screen';

const TITLE = 'Something went wrong';

export function RecoveryScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  useAnnouncement(TITLE);
  return (
    <Screen hasHeader={false} footer={<Button label="Back to Home" onPress={resetErrorBoundary} />}>
      <StatusMessage
        illustration="die"
        title={TITLE}
        message="This screen could not be shown. Your progress and saved runs are still here."
      />
    </Screen>
  );
}

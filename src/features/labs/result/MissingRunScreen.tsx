import type { ReactElement } from 'react';
import { StatusMessage } from '../../../ui/feedback/StatusMessage';
import { Screen } from '../../../ui/layout/Screen';

export function MissingRunScreen(): ReactElement {
  return (
    <Screen>
      <StatusMessage
        illustration="barChart"
        title="This run is no longer saved"
        message="It was deleted. Go back to choose another run or start a new one."
      />
    </Screen>
  );
}

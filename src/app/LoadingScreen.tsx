import type { ReactElement } from 'react';

import { LoadingIndicator } from '../ui/feedback/LoadingIndicator';
import { Screen } from '../ui/layout/Screen';

export function LoadingScreen(): ReactElement {
  return (
    <Screen hasHeader={false} isScrollable={false}>
      <LoadingIndicator illustration="twoDice" label="Opening Probability Lab" />
    </Screen>
  );
}

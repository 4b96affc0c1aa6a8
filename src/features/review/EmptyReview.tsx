import type { ReactElement } from 'react';

import { getLessons } from '../../content/lessons';
import { Button } from '../../ui/controls/Button';
import { ButtonRow } from '../../ui/controls/ButtonRow';
import { Badge } from '../../ui/feedback/Badge';
import { StatusMessage } from '../../ui/feedback/StatusMessage';
import { Screen } from '../../ui/layout/Screen';

interface EmptyReviewProps {
  onOpenLabs: () => void;
  onOpenLessons: () => void;
}

export function EmptyReview({ onOpenLabs, onOpenLessons }: EmptyReviewProps): ReactElement {
  const footer = (
    <ButtonRow>
      <Button label="Run a lab" variant="secondary" flexGrow={1} onPress={onOpenLabs} />
      <Button label="Start a lesson" flexGrow={1} onPress={onOpenLessons} />
    </ButtonRow>
  );
  return (
    <Screen footer={footer}>
      <StatusMessage
        illustration="twoDice"
        title="Run a lab or start a lesson"
        message="Your progress and how your estimates improve will show up here."
      >
        <Badge label={`Lessons: 0 of ${getLessons().length} completed`} />
      </StatusMessage>
    </Screen>
  );
}

import type { ReactElement, ReactNode } from 'react';
import { Card } from '../../ui/layout/Card';
import { StatusMessage } from '../../ui/feedback/StatusMessage';
import { TwoPane } from '../../ui/layout/TwoPane';

export interface PanelProps<Input> {
  input: Input;
  onChange: (changes: Partial<Input>) => void;
}

interface PanelLayoutProps {
  form: ReactNode;
  /** Null while the input is invalid. */
  answer: ReactElement | null;
  pictures: ReactNode;
}

export function PanelLayout({ form, answer, pictures }: PanelLayoutProps): ReactElement {
  return (
    <TwoPane
      start={
        <>
          {form}
          {answer}
        </>
      }
      end={
        answer ? (
          pictures
        ) : (
          <Card>
            <StatusMessage
              illustration="calculator"
              title="No answer yet"
              message="It appears as soon as the marked numbers are put right."
            />
          </Card>
        )
      }
    />
  );
}

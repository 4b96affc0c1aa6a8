import type { ReactElement, ReactNode } from 'react';
import { Card } from '../../../ui/layout/Card';
import { AppText } from '../../../ui/text/AppText';

interface PictureCardProps {
  title: string;
  /** The sentence that says what the picture shows. */
  caption: string;
  children: ReactNode;
}

export function PictureCard({ title, caption, children }: PictureCardProps): ReactElement {
  return (
    <Card title={title}>
      {children}
      <AppText preset="caption" color="textMuted">
        {caption}
      </AppText>
    </Card>
  );
}

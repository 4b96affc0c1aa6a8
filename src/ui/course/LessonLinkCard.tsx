import type { ReactElement } from 'react';
import { LinkCard } from '../controls/LinkCard';
import type { IllustrationName } from '../illustrations/Illustration';

interface LessonLinkCardProps {
  lesson: { order: number; title: string; illustration: IllustrationName };
  caption?: string;
  onPress: () => void;
}

export function LessonLinkCard({
  lesson: { order, title, illustration },
  caption = 'Related lesson',
  onPress,
}: LessonLinkCardProps): ReactElement {
  return (
    <LinkCard
      illustration={illustration}
      caption={caption}
      title={`${order}. ${title}`}
      onPress={onPress}
    />
  );
}

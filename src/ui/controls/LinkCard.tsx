import type { ReactElement } from 'react';
import { Thumbnail } from '../illustrations/Thumbnail';
import type { IllustrationName } from '../illustrations/Illustration';
import { ListCard } from '../layout/ListCard';
import { AppText } from '../text/AppText';
import { ListRow } from './ListRow';

interface LinkCardProps {
  illustration: IllustrationName;
  caption: string;
  title: string;
  onPress: () => void;
}

/** A single illustrated link, such as "Related lesson". */
export function LinkCard({ illustration, caption, title, onPress }: LinkCardProps): ReactElement {
  return (
    <ListCard>
      <ListRow
        aria-label={`${caption}: ${title}`}
        onPress={onPress}
        leading={<Thumbnail name={illustration} size={44} />}
      >
        <AppText preset="caption" color="textMuted">
          {caption}
        </AppText>
        <AppText preset="bodyStrong">{title}</AppText>
      </ListRow>
    </ListCard>
  );
}

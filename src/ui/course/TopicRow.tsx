import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../controls/ListRow';
import { Badge } from '../feedback/Badge';
import type { IllustrationName } from '../illustrations/Illustration';
import { Thumbnail } from '../illustrations/Thumbnail';
import { AppText } from '../text/AppText';
import { SPACING } from '../theme/dimensions';

interface TopicRowProps {
  title: string;
  illustration: IllustrationName;
  badge: ComponentProps<typeof Badge>;
  detail: string;
  onPress: () => void;
}

/** A row of the lesson list or the challenge list. */
export function TopicRow({
  title,
  illustration,
  badge,
  detail,
  onPress,
}: TopicRowProps): ReactElement {
  return (
    <ListRow
      aria-label={`${title}, ${badge.label}, ${detail}`}
      leading={<Thumbnail name={illustration} size={52} />}
      onPress={onPress}
    >
      <AppText preset="bodyStrong">{title}</AppText>
      <View style={styles.status}>
        <Badge {...badge} />
        <AppText preset="caption" color="textMuted">
          {detail}
        </AppText>
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: 2,
  },
});

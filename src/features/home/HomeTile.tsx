import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../ui/controls/Touchable';
import { Illustration, type IllustrationName } from '../../ui/illustrations/Illustration';
import { AppText } from '../../ui/text/AppText';
import { type ColorName, useColors } from '../../ui/theme/colors';
import { RADII, SPACING } from '../../ui/theme/dimensions';
import { useWindowClass } from '../../ui/layout/useWindowClass';

interface HomeTileProps {
  title: string;
  caption: string;
  illustration: IllustrationName;
  background: ColorName;
  onPress: () => void;
}

export function HomeTile({
  title,
  caption,
  illustration,
  background,
  onPress,
}: HomeTileProps): ReactElement {
  const backgroundColor = useColors()[background];
  const { isTablet } = useWindowClass();
  return (
    <Touchable
      aria-label={`${title}, ${caption}`}
      onPress={onPress}
      style={[styles.tile, isTablet && styles.tabletTile, { backgroundColor }]}
    >
      <View style={styles.illustration}>
        <Illustration name={illustration} size={isTablet ? 104 : 50} />
      </View>
      <AppText preset={isTablet ? 'title' : 'heading'}>{title}</AppText>
      <AppText preset={isTablet ? 'body' : 'caption'} color="textMuted">
        {caption}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    paddingLeft: 14,
    paddingRight: SPACING.xs,
    paddingVertical: 10,
    borderRadius: RADII.lg,
  },
  tabletTile: { paddingLeft: 20, paddingRight: SPACING.md, paddingVertical: 20 },
  illustration: { alignSelf: 'flex-end', marginRight: 6, marginBottom: -2 },
});

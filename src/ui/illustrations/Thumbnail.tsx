import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { Illustration, type IllustrationProps } from './Illustration';

/** An illustration on a muted tile, for the start of a list row. */
export function Thumbnail({ name, size }: IllustrationProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius: size * 0.28 }]}>
      <Illustration name={name} size={size * 0.76} />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.surfaceMuted },
}));

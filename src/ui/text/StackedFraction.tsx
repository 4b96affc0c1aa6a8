import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/createThemedStyles';
import { RADII } from '../theme/dimensions';
import type { TextPreset } from '../theme/typography';
import { AppText } from './AppText';

interface StackedFractionProps {
  numerator: string;
  denominator: string;
  preset?: TextPreset;
}

export function StackedFraction({
  numerator,
  denominator,
  preset = 'hero',
}: StackedFractionProps): ReactElement {
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={`${numerator}/${denominator}`} style={styles.fraction}>
      <AppText preset={preset} color="primary">
        {numerator}
      </AppText>
      <View style={styles.bar} />
      <AppText preset={preset} color="primary">
        {denominator}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  fraction: { alignItems: 'center' },
  bar: {
    alignSelf: 'stretch',
    height: 3,
    borderRadius: RADII.full,
    backgroundColor: colors.primary,
  },
}));

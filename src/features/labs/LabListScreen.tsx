import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DEFAULT_BALL_BAG_PARAMS } from '../../experiments/labs/ballBag';
import { DEFAULT_BINARY_PARAMS } from '../../experiments/labs/binary';
import { DEFAULT_CARDS_PARAMS } from '../../experiments/labs/cards';
import { DEFAULT_DIE_PARAMS } from '../../experiments/labs/die';
import { DEFAULT_TWO_DICE_PARAMS } from '../../experiments/labs/twoDice';
import { DEFAULT_WEIGHTED_PARAMS } from '../../experiments/labs/weighted';
import { LAB_NAMES, type LabType } from '../../experiments/labSetup';
import type { RouteParams, ScreenProps } from '../../navigation/routes';
import { Touchable } from '../../ui/controls/Touchable';
import { Illustration } from '../../ui/illustrations/Illustration';
import { LAB_APPEARANCES } from '../../ui/illustrations/labAppearances';
import { Card } from '../../ui/layout/Card';
import { Grid } from '../../ui/layout/Grid';
import { Screen } from '../../ui/layout/Screen';
import { useWindowClass } from '../../ui/layout/useWindowClass';
import { AppText } from '../../ui/text/AppText';
import { ObjectPanel } from './ObjectPanel';

const LABS: readonly { setup: RouteParams['LabSetup']['setup']; caption: string }[] = [
  {
    setup: { labType: 'binary', params: DEFAULT_BINARY_PARAMS },
    caption: 'Success or failure, at any chance',
  },
  { setup: { labType: 'die', params: DEFAULT_DIE_PARAMS }, caption: 'Pick the faces that count' },
  {
    setup: { labType: 'twoDice', params: DEFAULT_TWO_DICE_PARAMS },
    caption: 'See why 7 is the likeliest sum',
  },
  {
    setup: { labType: 'cards', params: DEFAULT_CARDS_PARAMS },
    caption: 'Up to five cards from a deck of 52',
  },
  {
    setup: { labType: 'ballBag', params: DEFAULT_BALL_BAG_PARAMS },
    caption: 'With or without replacement',
  },
  {
    setup: { labType: 'weighted', params: DEFAULT_WEIGHTED_PARAMS },
    caption: 'Build your own spinner',
  },
];

export function LabListScreen({ navigation }: ScreenProps<'LabList'>): ReactElement {
  const { isWide, hasLargeText } = useWindowClass();
  const columnCount = (isWide ? 3 : 2) - (hasLargeText ? 1 : 0);
  return (
    <Screen layout="wide">
      <AppText role="heading" preset="title">
        Estimate, run, compare
      </AppText>
      <Grid columnCount={columnCount}>
        {LABS.map(({ setup, caption }) => (
          <LabTile
            key={setup.labType}
            labType={setup.labType}
            caption={caption}
            onPress={() => navigation.navigate('LabSetup', { setup })}
          />
        ))}
      </Grid>
    </Screen>
  );
}

interface LabTileProps {
  labType: LabType;
  caption: string;
  onPress: () => void;
}

function LabTile({ labType, caption, onPress }: LabTileProps): ReactElement {
  const { isTablet } = useWindowClass();
  return (
    <Touchable
      aria-label={`${LAB_NAMES[labType]}, ${caption}`}
      onPress={onPress}
      style={styles.tile}
    >
      <Card style={styles.tile}>
        <ObjectPanel labType={labType}>
          <Illustration name={LAB_APPEARANCES[labType].illustration} size={isTablet ? 180 : 84} />
        </ObjectPanel>
        <View>
          <AppText preset={isTablet ? 'title' : 'heading'}>{LAB_NAMES[labType]}</AppText>
          <AppText preset={isTablet ? 'body' : 'caption'} color="textMuted">
            {caption}
          </AppText>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1 } });

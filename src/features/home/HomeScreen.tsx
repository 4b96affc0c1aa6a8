import type { ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/routes';
import { Grid } from '../../ui/layout/Grid';
import { Screen } from '../../ui/layout/Screen';
import { AppText } from '../../ui/text/AppText';
import { HomeTile } from './HomeTile';

export function HomeScreen({ navigation }: ScreenProps<'Home'>): ReactElement {
  return (
    <Screen hasHeader={false} layout="wide">
      <AppText role="heading" preset="display">
        Probability Lab
      </AppText>
      <Grid columnCount={2}>
        <HomeTile
          title="Labs"
          caption="6 experiments"
          illustration="twoDice"
          background="observedSoft"
          onPress={() => navigation.navigate('LabList')}
        />
        <HomeTile
          title="Calculator"
          caption="Exact answers"
          illustration="calculator"
          background="infoSoft"
          onPress={() => navigation.navigate('Calculator')}
        />
        <HomeTile
          title="Roulette Model"
          caption="37 equal outcomes"
          illustration="wheel"
          background="dangerSoft"
          onPress={() => navigation.navigate('Roulette')}
        />
        <HomeTile
          title="Streak Lab"
          caption="Why clusters happen"
          illustration="streak"
          background="estimateSoft"
          onPress={() => navigation.navigate('StreakLab')}
        />
        <HomeTile
          title="Review"
          caption="Your progress"
          illustration="barChart"
          background="infoSoft"
          onPress={() => navigation.navigate('Review')}
        />
      </Grid>
    </Screen>
  );
}

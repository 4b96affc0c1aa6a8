import { RandomVariationScreen } from '../../features/labs/randomVariation/RandomVariationScreen';
import { RouletteScreen } from '../../features/labs/roulette/RouletteScreen';
import { StreakResultScreen } from '../../features/labs/streaks/StreakResultScreen';
import { StreakSetupScreen } from '../../features/labs/streaks/StreakSetupScreen';
import { Stack } from './Stack';

export const ROULETTE_SCREENS = (
  <>
    <Stack.Screen
      name="Roulette"
      component={RouletteScreen}
      options={{ title: 'Roulette Model' }}
    />
    <Stack.Screen
      name="StreakLab"
      component={StreakSetupScreen}
      options={{ title: 'Streak Lab' }}
    />
    <Stack.Screen
      name="StreakResult"
      component={StreakResultScreen}
      options={{ title: 'Streak Lab result' }}
    />
    <Stack.Screen
      name="RandomVariation"
      component={RandomVariationScreen}
      options={{ title: 'Random variation' }}
    />
  </>
);

import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import {
  type NativeStackNavigationOptions,
  createNativeStackNavigator,
} from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { LAB_NAMES } from '../experiments/labSetup';
import { CalculatorScreen } from '../features/calculator/CalculatorScreen';
import { ChallengeListScreen } from '../features/challenges/ChallengeListScreen';
import { ChallengeScreen } from '../features/challenges/ChallengeScreen';
import { GlossaryScreen } from '../features/glossary/GlossaryScreen';
import { HomeScreen } from '../features/home/HomeScreen';
import { LabListScreen } from '../features/labs/LabListScreen';
import { RandomVariationScreen } from '../features/labs/randomVariation/RandomVariationScreen';
import { RunResultScreen } from '../features/labs/result/RunResultScreen';
import { RouletteScreen } from '../features/labs/roulette/RouletteScreen';
import { LabSetupScreen } from '../features/labs/setup/LabSetupScreen';
import { StepThroughScreen } from '../features/labs/stepThrough/StepThroughScreen';
import { StreakResultScreen } from '../features/labs/streaks/StreakResultScreen';
import { StreakSetupScreen } from '../features/labs/streaks/StreakSetupScreen';
import { LessonListScreen } from '../features/lessons/LessonListScreen';
import { LessonScreen } from '../features/lessons/LessonScreen';
import { ReviewScreen } from '../features/review/ReviewScreen';
import type { RouteParams } from '../navigation/routes';
import { type Colors, DARK_COLORS, LIGHT_COLORS, useIsDarkTheme } from '../ui/theme/colors';
import { FONTS } from '../ui/theme/typography';

const Stack = createNativeStackNavigator<RouteParams>();

const SCREEN_OPTIONS: NativeStackNavigationOptions = {
  headerBackButtonDisplayMode: 'minimal',
  // The iOS long-press menu pops several screens natively, bypassing usePreventRemove.
  headerBackButtonMenuEnabled: false,
  headerShadowVisible: false,
  headerTitleAlign: 'center',
  headerTitleStyle: { fontFamily: FONTS.semiBold, fontSize: 17, fontWeight: '600' },
  // From iOS 26 the back swipe starts anywhere by default, which competes with sliders and charts.
  fullScreenGestureEnabled: false,
};

function createNavigationTheme(baseTheme: Theme, { background, border, text }: Colors): Theme {
  return {
    ...baseTheme,
    colors: { ...baseTheme.colors, background, border, text, card: background, primary: text },
  };
}

const LIGHT_THEME = createNavigationTheme(DefaultTheme, LIGHT_COLORS);
const DARK_THEME = createNavigationTheme(DarkTheme, DARK_COLORS);

export function RootStack(): ReactElement {
  return (
    <NavigationContainer theme={useIsDarkTheme() ? DARK_THEME : LIGHT_THEME}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="Home" component={HomeScreen} options={{ headerShown: false }} />
        <Stack.Screen
          name="LessonList"
          component={LessonListScreen}
          options={{ title: 'Lessons' }}
        />
        <Stack.Screen name="Lesson" component={LessonScreen} />
        <Stack.Screen name="Glossary" component={GlossaryScreen} />
        <Stack.Screen
          name="ChallengeList"
          component={ChallengeListScreen}
          options={{ title: 'Challenges' }}
        />
        <Stack.Screen name="Challenge" component={ChallengeScreen} />
        <Stack.Screen name="LabList" component={LabListScreen} options={{ title: 'Labs' }} />
        <Stack.Screen
          name="LabSetup"
          component={LabSetupScreen}
          options={({ route }) => ({ title: LAB_NAMES[route.params.setup.labType] })}
        />
        <Stack.Screen name="RunResult" component={RunResultScreen} options={{ title: 'Result' }} />
        <Stack.Screen
          name="StepThrough"
          component={StepThroughScreen}
          options={({ route }) => ({ title: LAB_NAMES[route.params.setup.labType] })}
        />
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
        <Stack.Screen
          name="Calculator"
          component={CalculatorScreen}
          options={{ title: 'Calculator' }}
        />
        <Stack.Screen name="Review" component={ReviewScreen} options={{ title: 'Review' }} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

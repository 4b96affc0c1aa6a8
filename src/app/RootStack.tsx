import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { ChallengeListScreen } from '../features/challenges/ChallengeListScreen';
import { ChallengeScreen } from '../features/challenges/ChallengeScreen';
import { GlossaryScreen } from '../features/glossary/GlossaryScreen';
import { HomeScreen } from '../features/home/HomeScreen';
import { LessonListScreen } from '../features/lessons/LessonListScreen';
import { LessonScreen } from '../features/lessons/LessonScreen';
import { type Colors, DARK_COLORS, LIGHT_COLORS, useIsDarkTheme } from '../ui/theme/colors';
import { FONTS } from '../ui/theme/typography';
import { CALCULATOR_SCREENS } from './routes/calculatorScreens';
import { LAB_SCREENS } from './routes/labScreens';
import { REVIEW_SCREENS } from './routes/reviewScreens';
import { ROULETTE_SCREENS } from './routes/rouletteScreens';
import { Stack } from './routes/Stack';
import { STEP_THROUGH_SCREENS } from './routes/stepThroughScreens';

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
        {LAB_SCREENS}
        {STEP_THROUGH_SCREENS}
        {ROULETTE_SCREENS}
        {CALCULATOR_SCREENS}
        {REVIEW_SCREENS}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

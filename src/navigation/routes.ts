import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { LabRouteParams } from './labRoutes';
import type { RouletteRouteParams } from './rouletteRoutes';

export type RouteParams = LabRouteParams &
  RouletteRouteParams & {
    Home: undefined;
    LessonList: undefined;
    Lesson: { lessonId: string };
    Calculator: undefined;
    Glossary: undefined;
    ChallengeList: undefined;
    Challenge: { challengeId: string };
    Review: undefined;
  };

export type ScreenProps<RouteName extends keyof RouteParams> = NativeStackScreenProps<
  RouteParams,
  RouteName
>;

import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { RouteParams } from '../../navigation/routes';

export const Stack = createNativeStackNavigator<RouteParams>();

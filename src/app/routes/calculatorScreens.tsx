import { CalculatorScreen } from '../../features/calculator/CalculatorScreen';
import { Stack } from './Stack';

export const CALCULATOR_SCREENS = (
  <Stack.Screen name="Calculator" component={CalculatorScreen} options={{ title: 'Calculator' }} />
);

import { LAB_NAMES } from '../../experiments/labSetup';
import { LabListScreen } from '../../features/labs/LabListScreen';
import { RunResultScreen } from '../../features/labs/result/RunResultScreen';
import { LabSetupScreen } from '../../features/labs/setup/LabSetupScreen';
import { Stack } from './Stack';

export const LAB_SCREENS = (
  <>
    <Stack.Screen name="LabList" component={LabListScreen} options={{ title: 'Labs' }} />
    <Stack.Screen
      name="LabSetup"
      component={LabSetupScreen}
      options={({ route }) => ({ title: LAB_NAMES[route.params.setup.labType] })}
    />
    <Stack.Screen name="RunResult" component={RunResultScreen} options={{ title: 'Result' }} />
  </>
);

import { LAB_NAMES } from '../../experiments/labSetup';
import { StepThroughScreen } from '../../features/labs/stepThrough/StepThroughScreen';
import { Stack } from './Stack';

export const STEP_THROUGH_SCREENS = (
  <Stack.Screen
    name="StepThrough"
    component={StepThroughScreen}
    options={({ route }) => ({ title: LAB_NAMES[route.params.setup.labType] })}
  />
);

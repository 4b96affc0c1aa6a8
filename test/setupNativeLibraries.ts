import 'react-native-gesture-handler/jestSetup';
import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';
import { setWindowSize } from './setWindowSize';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

setUpTests();
// A run of 100,000 trials takes longer than the default of 1 s on a loaded machine.
configure({ asyncUtilTimeout: 20_000 });
beforeEach(() => setWindowSize());

// react-native-wagmi-charts passes dependency arrays, about which Reanimated warns on every mount.
const printWarning = console.warn;
console.warn = (message, ...details) => {
  if (!String(message).includes('Dependencies should only be used on the web')) {
    printWarning(message, ...details);
  }
};

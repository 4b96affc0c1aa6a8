import { screen } from '@testing-library/react-native';

import { pressSystemBack } from './pressSystemBack';

export async function returnToHome() {
  while (screen.queryByLabelText(/^Labs,/) === null) {
    await pressSystemBack();
  }
}

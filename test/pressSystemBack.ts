import { act } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

// React Navigation subscribes on both platforms, although only Android emits the event.
const addEventListener = jest.spyOn(BackHandler, 'addEventListener');

export async function pressSystemBack() {
  const [, handleBackPress] = addEventListener.mock.lastCall;
  await act(async () => handleBackPress());
}

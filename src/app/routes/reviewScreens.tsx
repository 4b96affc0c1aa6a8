import { ReviewScreen } from '../../features/review/ReviewScreen';
import { Stack } from './Stack';

export const REVIEW_SCREENS = (
  <Stack.Screen name="Review" component={ReviewScreen} options={{ title: 'Review' }} />
);

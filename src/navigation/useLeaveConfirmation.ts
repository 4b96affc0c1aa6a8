import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

interface LeaveConfirmation {
  isConfirming: boolean;
  confirmLeave(): void;
  cancelLeave(): void;
}

/** While `hasUnsavedWork`, holds any back action (header, swipe, Android back) until confirmed. */
export function useLeaveConfirmation(hasUnsavedWork: boolean): LeaveConfirmation {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction>();
  usePreventRemove(hasUnsavedWork, ({ data }) => setPendingAction(data.action));

  return {
    isConfirming: pendingAction !== undefined,
    confirmLeave() {
      setPendingAction(undefined);
      if (pendingAction) {
        navigation.dispatch(pendingAction);
      }
    },
    cancelLeave: () => setPendingAction(undefined),
  };
}

import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useServices } from '../AppContext';

/** Leaves the screen without a question: back, or through `navigate`. */
export type LeaveScreen = (navigate?: () => void) => void;

/** Asks before a button, a gesture or Android's back button closes a screen that `isDirty`. */
export function useDiscardGuard(isDirty: boolean): LeaveScreen {
  const navigation = useNavigation();
  const { dialogs } = useServices();
  const isLeavingRef = useRef(false);

  usePreventRemove(isDirty, async ({ data }) => {
    const shouldLeave =
      isLeavingRef.current ||
      (await dialogs.requestConfirmation({
        title: 'Discard your changes?',
        message: 'What you entered hasn’t been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        confirmStyle: 'destructive',
      }));
    if (shouldLeave) {
      navigation.dispatch(data.action);
    }
  });

  return (navigate = navigation.goBack) => {
    isLeavingRef.current = true;
    navigate();
  };
}

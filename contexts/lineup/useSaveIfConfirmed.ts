import type { Change } from '../../model/sync/change';
import type { AlertContent } from '../../services/device/Dialogs';
import { useServices } from '../AppContext';
import { useSaveChanges } from '../useSaveChanges';

interface Question extends AlertContent {
  confirmLabel: string;
}

type SaveIfConfirmed = (
  question: Question,
  changes: readonly Change[],
) => Promise<boolean>;

/** Returns a function that asks before it saves destructive `changes`, and resolves to whether it saved. */
export function useSaveIfConfirmed(): SaveIfConfirmed {
  const { dialogs } = useServices();
  const saveChanges = useSaveChanges();
  return async (question, changes) => {
    const isConfirmed = await dialogs.requestConfirmation({
      ...question,
      cancelLabel: 'Not now',
      confirmStyle: 'destructive',
    });
    return isConfirmed && saveChanges(changes);
  };
}

import { useRecordState } from '../../contexts/AccountContext';
import { useServices, useSession } from '../../contexts/AppContext';
import { formatCount } from '../../formatters/text';

/** Returns a function that signs out after the user confirms. */
export function useSignOutConfirmation(): () => Promise<void> {
  const { dialogs } = useServices();
  const { signOut } = useSession();
  const unsentCount = useRecordState(state => state.unsentCount);

  return async () => {
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'Sign out?',
      message:
        unsentCount > 0
          ? `This phone keeps ${formatCount(unsentCount, 'unsent change')} until you next sign in here.`
          : 'Your records leave this phone, and come back when you sign in.',
      confirmLabel: 'Sign out',
      cancelLabel: 'Stay',
      confirmStyle: 'destructive',
    });
    if (isConfirmed) {
      await signOut();
    }
  };
}

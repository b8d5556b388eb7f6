import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { SwitchRow } from '../../components/inputs/SwitchRow';
import { LinkRow } from '../../components/lists/ListRow';
import { useAccount, useRecord } from '../../contexts/AccountContext';
import { useServices } from '../../contexts/AppContext';
import { useSaveChanges } from '../../contexts/useSaveChanges';
import { buildUpsert } from '../../model/sync/change';

export function LookingForWorkSwitch(): ReactElement {
  const { userId } = useAccount();
  const { localNotifications } = useServices();
  const user = useRecord('user', userId);
  const saveChanges = useSaveChanges();

  const setLookingForWork = async (lookingForWork: boolean): Promise<void> => {
    const isSaved = await saveChanges([
      buildUpsert('user', userId, { lookingForWork }),
    ]);
    if (isSaved && lookingForWork) {
      // Without the permission, requests still reach this screen and the user's email.
      await localNotifications.requestPermission().catch(() => undefined);
    }
  };

  return (
    <SwitchRow
      label="Looking for work"
      hint="Leaders nearby can ask you to sub on your free days."
      value={user?.lookingForWork ?? false}
      onChange={setLookingForWork}
    />
  );
}

/** Names what keeps requests from reaching a user who is looking for work. */
export function IncompleteProfileRow(): ReactElement | null {
  const navigation = useNavigation();
  const { userId } = useAccount();
  const user = useRecord('user', userId);
  const account = useRecord('account', userId);
  if (!user?.lookingForWork) {
    return null;
  }
  if (user.instruments.length === 0 || user.homeLat === null) {
    return (
      <LinkRow
        icon="alert-outline"
        iconColor="warning"
        title="Finish your profile"
        subtitle="Requests find you by your instruments and home area."
        onPress={() => navigation.navigate('Profile')}
      />
    );
  }
  if (user.hasEmailAlerts && !account?.isEmailVerified) {
    return (
      <LinkRow
        icon="email-alert-outline"
        iconColor="warning"
        title="Verify your email"
        subtitle="That’s how requests reach you when Gigtill is closed."
        onPress={() => navigation.navigate('EmailVerification')}
      />
    );
  }
  return null;
}

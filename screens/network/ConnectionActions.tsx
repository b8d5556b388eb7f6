import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import { Columns } from '../../components/layout/Columns';
import { useAccount } from '../../contexts/AccountContext';
import { useSaveIfConfirmed } from '../../contexts/lineup/useSaveIfConfirmed';
import { useSaveChanges } from '../../contexts/useSaveChanges';
import type { NetworkEntry } from '../../model/network/networkEntries';
import { buildDelete, buildUpsert } from '../../model/sync/change';

/** The buttons that the user's relation to a musician allows. */
export function ConnectionActions({
  entry: { id: musicianId, name, relation, connection },
}: {
  entry: NetworkEntry;
}): ReactElement {
  const navigation = useNavigation();
  const { generateId } = useAccount();
  const saveChanges = useSaveChanges();
  const saveIfConfirmed = useSaveIfConfirmed();

  if (!connection) {
    return (
      <Button
        label="Connect"
        accessibilityLabel={`Connect with ${name}`}
        icon="account-plus-outline"
        variant="primary"
        onPress={() =>
          saveChanges([
            buildUpsert('connection', generateId(), { toUserId: musicianId }),
          ])
        }
      />
    );
  }

  const deletion = buildDelete('connection', connection.id);
  const answerRequest = (status: 'accepted' | 'declined'): Promise<boolean> =>
    saveChanges([buildUpsert('connection', connection.id, { status })]);
  const removeConnection = (): Promise<boolean> =>
    saveIfConfirmed(
      {
        title: `Disconnect from ${name}?`,
        message:
          'You stop seeing each other’s free dates. Your shows together don’t change.',
        confirmLabel: 'Disconnect',
      },
      [deletion],
    );

  if (relation === 'outgoing') {
    return (
      <Button
        label="Cancel request"
        accessibilityLabel={`Cancel request to ${name}`}
        variant="destructive"
        onPress={() => saveChanges([deletion])}
      />
    );
  }
  if (relation === 'incoming') {
    return (
      <Columns>
        <Button
          label="Accept"
          accessibilityLabel={`Accept ${name}`}
          variant="primary"
          onPress={() => answerRequest('accepted')}
        />
        <Button
          label="Decline"
          accessibilityLabel={`Decline ${name}`}
          variant="destructive"
          onPress={() => answerRequest('declined')}
        />
      </Columns>
    );
  }
  return (
    <Columns>
      <Button
        label="Free dates"
        accessibilityLabel={`Free dates of ${name}`}
        variant="primary"
        onPress={() => navigation.navigate('FreeDates', { userId: musicianId })}
      />
      <Button
        label="Disconnect"
        accessibilityLabel={`Disconnect from ${name}`}
        variant="destructive"
        onPress={removeConnection}
      />
    </Columns>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '../../../components/buttons/Button';
import { Columns } from '../../../components/layout/Columns';
import { PaddedStack } from '../../../components/layout/containers';
import { useTable } from '../../../contexts/AccountContext';
import { useServices } from '../../../contexts/AppContext';
import { useToday } from '../../../contexts/useNow';
import { useSaveChanges } from '../../../contexts/useSaveChanges';
import { describeUnnotifiedPlayers } from '../../../formatters/lineup';
import type { Show } from '../../../model/shows/show';
import { buildDelete, buildUpsert } from '../../../model/sync/change';

export function ShowOwnerActions({ show }: { show: Show }): ReactElement {
  const navigation = useNavigation();
  const { dialogs } = useServices();
  const saveChanges = useSaveChanges();
  const isBooked = show.status === 'booked';
  const slots = useTable('lineupMember').listByShow(show.id);
  const isShowDay = show.date <= useToday();

  const appendUnnotifiedPlayers = (message: string): string => {
    const warning = isBooked && describeUnnotifiedPlayers(slots);
    return warning ? `${message}\n\n${warning}` : message;
  };

  const completeShow = (): Promise<boolean> =>
    saveChanges([buildUpsert('show', show.id, { status: 'completed' })]);

  const cancelShow = async (): Promise<void> => {
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'Cancel this show?',
      message: appendUnnotifiedPlayers(
        'It stays in your list as cancelled, and its players on Gigtill are told.',
      ),
      confirmLabel: 'Cancel show',
      cancelLabel: 'Keep',
      confirmStyle: 'destructive',
    });
    if (isConfirmed) {
      await saveChanges([
        buildUpsert('show', show.id, { status: 'cancelled' }),
      ]);
    }
  };

  const deleteShow = async (): Promise<void> => {
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'Delete this show?',
      message: appendUnnotifiedPlayers(
        'Its lineup, itinerary, setlist, invoice and anything still owed go with it. Money that was already received or paid stays in everyone’s books.',
      ),
      confirmLabel: 'Delete',
      cancelLabel: 'Keep',
      confirmStyle: 'destructive',
    });
    if (isConfirmed && (await saveChanges([buildDelete('show', show.id)]))) {
      navigation.goBack();
    }
  };

  return (
    <PaddedStack>
      {isBooked && isShowDay && (
        <Button label="Mark completed" icon="check" onPress={completeShow} />
      )}
      <Button
        label="Duplicate or repeat"
        icon="content-copy"
        onPress={() => navigation.navigate('ShowRepeat', { showId: show.id })}
      />
      <Columns>
        {isBooked && (
          <Button label="Cancel show" variant="warning" onPress={cancelShow} />
        )}
        <Button
          label="Delete show"
          variant="destructive"
          onPress={deleteShow}
        />
      </Columns>
    </PaddedStack>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import { ChoiceModal } from '../../components/inputs/ChoiceModal';
import { useAccount, useTables } from '../../contexts/AccountContext';
import { useServices } from '../../contexts/AppContext';
import { useDayAvailability } from '../../contexts/calendar/useDayAvailability';
import { useSaveChanges } from '../../contexts/useSaveChanges';
import { formatCount, joinDetails } from '../../formatters/text';
import { listUserBands } from '../../model/bands/bandRoster';
import {
  planLineupFill,
  type LineupFill,
} from '../../model/bands/planLineupFill';
import type { AvailabilityState } from '../../model/calendar/availability';
import type { Show } from '../../model/shows/show';

function describeFill(
  { players, demotedPayerName }: LineupFill,
  availabilityByUser: ReadonlyMap<string, AvailabilityState>,
): string {
  if (players.length === 0) {
    return 'Nobody left to add';
  }
  const busyNames = players
    .filter(({ id }) => availabilityByUser.get(id) === 'busy')
    .map(({ name }) => name);
  return joinDetails(
    `Adds ${formatCount(players.length, 'player')}`,
    busyNames.length > 0 && `Busy that day: ${busyNames.join(', ')}`,
    demotedPayerName &&
      `The show has a payer, so ${demotedPayerName} is paid by leader`,
  );
}

/** Lists the user's own bands with what each would add. A tap on one invites its members. */
export function FillFromBandButton({ show }: { show: Show }): ReactElement {
  const navigation = useNavigation();
  const { userId } = useAccount();
  const { dialogs } = useServices();
  const saveChanges = useSaveChanges();
  const tables = useTables('band', 'bandMember', 'lineupMember', 'contact');
  const availabilityByUser = useDayAvailability(show.date);
  const [isOpen, setIsOpen] = useState(false);

  const choices = listUserBands(tables, userId)
    .filter(({ band }) => band.ownerId === userId)
    .map(({ band }) => {
      const fill = planLineupFill(tables, band.id, show.id);
      return {
        id: band.id,
        title: band.name,
        subtitle: describeFill(fill, availabilityByUser),
        fill,
      };
    });

  const offerNewBand = async (): Promise<void> => {
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'You don’t lead a band yet',
      message: 'Save your regular players as a band, then add them in one tap.',
      confirmLabel: 'Add band',
      cancelLabel: 'Not now',
      confirmStyle: 'default',
    });
    if (isConfirmed) {
      navigation.navigate('BandEdit', {});
    }
  };

  const fillLineup = async (bandId: string | null): Promise<void> => {
    const changes = choices.find(({ id }) => id === bandId)?.fill.changes ?? [];
    if (changes.length > 0) {
      await saveChanges(changes);
    }
  };

  return (
    <>
      <Button
        label="Use a band"
        onPress={choices.length > 0 ? () => setIsOpen(true) : offerNewBand}
      />
      {isOpen && (
        <ChoiceModal
          title="Bands"
          choices={choices}
          selectedId={null}
          onSelect={fillLineup}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

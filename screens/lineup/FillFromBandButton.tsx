import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/inputs/Button';
import { ChoiceModal } from '../../components/inputs/ChoiceModal';
import { useAccount, useTables } from '../../contexts/AccountContext';
import { useServices } from '../../contexts/AppContext';
import { useSaveChanges } from '../../contexts/useSaveChanges';
import { formatCount } from '../../formatters/text';
import { listUserBands } from '../../model/bands/bandRoster';
import {
  planLineupFill,
  type LineupFill,
} from '../../model/bands/planLineupFill';

function describeFill({ changes, demotedPayerName }: LineupFill): string {
  if (changes.length === 0) {
    return 'Nobody left to add';
  }
  const summary = `Adds ${formatCount(changes.length, 'player')}`;
  return demotedPayerName === null
    ? summary
    : `${summary}. The show has a payer, so ${demotedPayerName} is paid by leader.`;
}

/** Lists the user's own bands with what each would add. A tap on one invites its members. */
export function FillFromBandButton({
  showId,
}: {
  showId: string;
}): ReactElement {
  const navigation = useNavigation();
  const { userId } = useAccount();
  const { dialogs } = useServices();
  const saveChanges = useSaveChanges();
  const tables = useTables('band', 'bandMember', 'lineupMember', 'contact');
  const [isOpen, setIsOpen] = useState(false);

  const choices = listUserBands(tables, userId)
    .filter(({ band }) => band.ownerId === userId)
    .map(({ band }) => {
      const fill = planLineupFill(tables, band.id, showId);
      return {
        id: band.id,
        title: band.name,
        subtitle: describeFill(fill),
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
        label="Fill from band"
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

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { LinkRow } from '../../components/lists/ListRow';
import { useAccount, useTable } from '../../contexts/AccountContext';
import { getPayFromFeeCents } from '../../model/lineup/lineupMember';
import type { Show } from '../../model/shows/show';

/** Tells the owner which invited players have no payout, so that none goes unpaid unnoticed. */
export function UnconfirmedPlayersRow({
  show,
}: {
  show: Show;
}): ReactElement | null {
  const navigation = useNavigation();
  const { userId } = useAccount();
  const names = useTable('lineupMember')
    .listByShow(show.id)
    .filter(slot => slot.status === 'invited' && getPayFromFeeCents(slot) > 0)
    .map(slot => slot.name);
  if (
    show.ownerId !== userId ||
    show.status === 'cancelled' ||
    names.length === 0
  ) {
    return null;
  }
  return (
    <LinkRow
      icon="clock-outline"
      iconColor="warning"
      title="No payout until they confirm"
      subtitle={names.join(', ')}
      onPress={() => navigation.navigate('Lineup', { showId: show.id })}
    />
  );
}

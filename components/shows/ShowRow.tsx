import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useAccount, useTable } from '../../contexts/AccountContext';
import { useServices } from '../../contexts/AppContext';
import { formatIsoDate } from '../../formatters/dates';
import { formatCentsCompact } from '../../formatters/money';
import { formatSetTimes, SHOW_STATUS_LABELS } from '../../formatters/shows';
import { formatCount } from '../../formatters/text';
import { listVacatedSlots } from '../../model/fill/fillLists';
import type { LineupMember } from '../../model/lineup/lineupMember';
import { getShowName, type Show } from '../../model/shows/show';
import { getUserPayCents } from '../../model/shows/userShows';
import { ListRow } from '../lists/ListRow';
import { ShowDate } from './ShowDate';

/** Returns what is unsettled about a show for `userId`, or null. */
function describeOpenState(
  show: Show,
  members: readonly LineupMember[],
  userId: string,
): string | null {
  if (show.status === 'draft' || show.status === 'cancelled') {
    return SHOW_STATUS_LABELS[show.status];
  }
  const invitedMembers = members.filter(member => member.status === 'invited');
  if (show.ownerId !== userId) {
    return invitedMembers.some(member => member.userId === userId)
      ? 'Needs your answer'
      : null;
  }
  if (show.status === 'booked' && listVacatedSlots(members, []).length > 0) {
    return 'Needs a sub';
  }
  if (invitedMembers.length === 0) {
    return null;
  }
  const players = formatCount(invitedMembers.length, 'player');
  return show.status === 'booked'
    ? `Waiting on ${players}`
    : `${players} never confirmed`;
}

/** A show in a list, with the owner's fee or the member's own pay. It opens Show Detail. */
export const ShowRow = memo(function ShowRowContent({
  show,
}: {
  show: Show;
}): ReactElement {
  const navigation = useNavigation();
  const { userId } = useAccount();
  const { clock } = useServices();
  const members = useTable('lineupMember');

  const isOwner = show.ownerId === userId;
  const payCents = getUserPayCents(members, show, userId);
  const openState = describeOpenState(
    show,
    members.listByShow(show.id),
    userId,
  );
  const times = `${formatIsoDate(show.date, 'EEE')} ${formatSetTimes(show, clock.getTimeZone())}`;

  return (
    <ListRow
      leading={<ShowDate date={show.date} />}
      title={getShowName(show)}
      subtitle={
        isOwner || !show.ownerName
          ? times
          : `${times}\n${show.ownerName}’s show`
      }
      warning={openState ?? undefined}
      accessibilityHint={formatIsoDate(show.date, 'MMMM d')}
      value={
        payCents && show.status !== 'cancelled'
          ? formatCentsCompact(payCents)
          : undefined
      }
      onPress={() => navigation.navigate('ShowDetail', { showId: show.id })}
    />
  );
});

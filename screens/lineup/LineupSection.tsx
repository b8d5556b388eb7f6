import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { LinkButton } from '../../components/buttons/LinkButton';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { SectionNote } from '../../components/layout/SectionNote';
import { ListRow } from '../../components/lists/ListRow';
import { useAccount, useTable } from '../../contexts/AccountContext';
import { sortSlots } from '../../model/lineup/slots';
import type { Show } from '../../model/shows/show';
import { describeLeaderRow, describeMemberRow } from './memberRows';
import { ShowJoinRequests } from './requests/ShowJoinRequests';

export function LineupSection({ show }: { show: Show }): ReactElement {
  const navigation = useNavigation();
  const isOwner = show.ownerId === useAccount().userId;
  const slots = sortSlots(useTable('lineupMember').listByShow(show.id)).filter(
    slot => slot.status !== 'removed',
  );
  const hasOwnerSlot = slots.some(slot => slot.userId === show.ownerId);

  return (
    <>
      <SectionHeader title="Lineup">
        {isOwner && (
          <LinkButton
            label="Manage"
            accessibilityLabel="Manage lineup"
            onPress={() => navigation.navigate('Lineup', { showId: show.id })}
          />
        )}
      </SectionHeader>
      {isOwner && slots.length === 0 && (
        <SectionNote>Just you so far. Tap Manage to add players.</SectionNote>
      )}
      {!isOwner && !hasOwnerSlot && (
        <ListRow {...describeLeaderRow(show.ownerName)} />
      )}
      {slots.map(slot => (
        <ListRow key={slot.id} {...describeMemberRow(slot)} />
      ))}
      {isOwner && <ShowJoinRequests show={show} />}
    </>
  );
}

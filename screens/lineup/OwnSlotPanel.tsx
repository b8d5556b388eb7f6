import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import { LinkButton } from '../../components/buttons/LinkButton';
import { StatusMessage } from '../../components/feedback/StatusMessage';
import { Columns } from '../../components/layout/Columns';
import { PaddedStack } from '../../components/layout/containers';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { ListRow } from '../../components/lists/ListRow';
import { ConflictWarnings } from '../../components/shows/ConflictWarnings';
import { useAccount, useTables } from '../../contexts/AccountContext';
import { useSaveIfConfirmed } from '../../contexts/lineup/useSaveIfConfirmed';
import { useNow } from '../../contexts/useNow';
import { useSaveChanges } from '../../contexts/useSaveChanges';
import { formatTerms } from '../../formatters/lineup';
import {
  isActiveMember,
  type LineupMember,
} from '../../model/lineup/lineupMember';
import { findConflicts } from '../../model/shows/findConflicts';
import type { Show } from '../../model/shows/show';
import { createUpcomingPredicate } from '../../model/shows/showTimes';
import { findUserSlot } from '../../model/shows/userShows';
import { buildUpsert } from '../../model/sync/change';
import { STATUS_ICONS } from './memberRows';
import { MergeOffers } from './MergeOffers';

function describeOwnTerms(slot: LineupMember, show: Show): string {
  return slot.paymentRole === 'payer'
    ? `${formatTerms(slot)}\n${show.ownerName} also gives you the band’s pay to pass on.`
    : formatTerms(slot);
}

/** The user's own slot in another leader's show, with their answer to it. */
export function OwnSlotPanel({ show }: { show: Show }): ReactElement | null {
  const navigation = useNavigation();
  const { userId } = useAccount();
  const saveChanges = useSaveChanges();
  const saveIfConfirmed = useSaveIfConfirmed();
  const isUpcoming = createUpcomingPredicate(useNow());
  const tables = useTables('show', 'lineupMember', 'availability');
  const slot = findUserSlot(tables.lineupMember, show.id, userId);
  const isInvited = slot?.status === 'invited';
  const conflicts = useMemo(
    () => (isInvited ? findConflicts(show, tables, userId) : []),
    [isInvited, show, tables, userId],
  );
  if (!slot || !isActiveMember(slot) || show.status === 'cancelled') {
    return null;
  }

  const acceptInvitation = (): Promise<boolean> =>
    saveChanges([
      buildUpsert('lineupMember', slot.id, { status: 'confirmed' }),
    ]);

  const leaveShow = async (
    title: string,
    confirmLabel: string,
  ): Promise<void> => {
    const message = `${show.ownerName} is told, and the show leaves your list.`;
    const isSaved = await saveIfConfirmed({ title, message, confirmLabel }, [
      buildUpsert('lineupMember', slot.id, { status: 'declined' }),
    ]);
    if (isSaved) {
      navigation.goBack();
    }
  };

  if (isInvited) {
    const hasConflict = conflicts.length > 0;
    return (
      <PaddedStack>
        <StatusMessage
          tone="info"
          title={`${show.ownerName} invited you`}
          detail={describeOwnTerms(slot, show)}
        />
        <ConflictWarnings conflicts={conflicts} />
        <Columns>
          <Button
            label={hasConflict ? 'Accept anyway' : 'Accept'}
            variant={hasConflict ? 'warning' : 'primary'}
            onPress={acceptInvitation}
          />
          <Button
            label="Decline"
            variant="destructive"
            onPress={() => leaveShow('Decline this show?', 'Decline')}
          />
        </Columns>
      </PaddedStack>
    );
  }

  return (
    <>
      <MergeOffers show={show} slot={slot} />
      <SectionHeader title="Your part">
        {show.status !== 'completed' && isUpcoming(show) && (
          <LinkButton
            label="Withdraw"
            onPress={() => leaveShow('Withdraw from this show?', 'Withdraw')}
          />
        )}
      </SectionHeader>
      <ListRow
        {...STATUS_ICONS.confirmed}
        title="You’re confirmed"
        subtitle={describeOwnTerms(slot, show)}
      />
    </>
  );
}

import type { ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import { Columns } from '../../components/layout/Columns';
import { ExpandableRow } from '../../components/lists/ExpandableRow';
import { useActivateMember } from '../../contexts/lineup/useActivateMember';
import type { RosterKey } from '../../contexts/lineup/useRoster';
import { useSaveIfConfirmed } from '../../contexts/lineup/useSaveIfConfirmed';
import { useSaveChanges } from '../../contexts/useSaveChanges';
import type { LineupMember } from '../../model/lineup/lineupMember';
import { isCurrentSlot } from '../../model/lineup/slots';
import { buildUpsert } from '../../model/sync/change';
import { InvitationActions } from '../invitations/InvitationActions';
import { describeMemberRow } from './memberRows';
import { EditPlayerButton } from './players/EditPlayerButton';
import { MemberCaption } from './players/MemberCaption';

/** A slot as the show's owner sees it. It expands to the actions that its status allows. */
export function SlotRow({ slot }: { slot: LineupMember }): ReactElement {
  const rosterKey: RosterKey = {
    memberType: 'lineupMember',
    parentId: slot.showId,
  };
  const activateMember = useActivateMember(rosterKey, slot);
  const saveChanges = useSaveChanges();
  const saveIfConfirmed = useSaveIfConfirmed();
  const isContact = slot.userId === null;
  const isRequest = slot.status === 'requested';

  const declineRequest = (): Promise<boolean> =>
    saveChanges([buildUpsert('lineupMember', slot.id, { status: 'declined' })]);

  const removeSlot = (): Promise<boolean> =>
    saveIfConfirmed(
      {
        title: `Remove ${slot.name}?`,
        message:
          'They leave this show and are no longer owed for it. Money already paid stays in the books.',
        confirmLabel: 'Remove',
      },
      [buildUpsert('lineupMember', slot.id, { status: 'removed' })],
    );

  return (
    <ExpandableRow {...describeMemberRow(slot)} isInitiallyExpanded={isRequest}>
      <MemberCaption member={slot} />
      {isContact && <InvitationActions member={slot} />}
      <Columns>
        {(isRequest || (isContact && slot.status === 'invited')) && (
          <Button
            label="Confirm"
            accessibilityLabel={`Confirm ${slot.name}`}
            variant="primary"
            onPress={() => activateMember('confirmed')}
          />
        )}
        {!isCurrentSlot(slot) && (
          <Button
            label="Invite again"
            accessibilityLabel={`Invite ${slot.name} again`}
            onPress={() => activateMember('invited')}
          />
        )}
        <EditPlayerButton rosterKey={rosterKey} member={slot} />
        {isRequest && (
          <Button
            label="Decline"
            accessibilityLabel={`Decline ${slot.name}`}
            variant="destructive"
            onPress={declineRequest}
          />
        )}
        {!isRequest && slot.status !== 'removed' && (
          <Button
            label="Remove"
            accessibilityLabel={`Remove ${slot.name}`}
            variant="destructive"
            onPress={removeSlot}
          />
        )}
      </Columns>
    </ExpandableRow>
  );
}

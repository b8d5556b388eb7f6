import type { ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import { Columns } from '../../components/layout/Columns';
import { ExpandableRow } from '../../components/lists/ExpandableRow';
import { useActivateMember } from '../../contexts/lineup/useActivateMember';
import type { RosterKey } from '../../contexts/lineup/useRoster';
import { useSaveIfConfirmed } from '../../contexts/lineup/useSaveIfConfirmed';
import type { BandMember } from '../../model/bands/bandMember';
import { buildDelete } from '../../model/sync/change';
import { describeMemberRow } from '../lineup/memberRows';
import { EditPlayerButton } from '../lineup/players/EditPlayerButton';
import { MemberCaption } from '../lineup/players/MemberCaption';

/** A member as the band's owner sees them. */
export function BandMemberRow({
  member,
}: {
  member: BandMember;
}): ReactElement {
  const rosterKey: RosterKey = {
    memberType: 'bandMember',
    parentId: member.bandId,
  };
  const activateMember = useActivateMember(rosterKey, member);
  const saveIfConfirmed = useSaveIfConfirmed();

  const removeMember = (): Promise<boolean> =>
    saveIfConfirmed(
      {
        title: `Remove ${member.name}?`,
        message:
          'They leave the band and its chat, and stay on any show they’re booked for.',
        confirmLabel: 'Remove',
      },
      [buildDelete('bandMember', member.id)],
    );

  return (
    <ExpandableRow {...describeMemberRow(member)}>
      <MemberCaption member={member} />
      <Columns>
        {member.status === 'declined' && (
          <Button
            label="Invite again"
            accessibilityLabel={`Invite ${member.name} again`}
            onPress={() => activateMember('invited')}
          />
        )}
        <EditPlayerButton rosterKey={rosterKey} member={member} />
        <Button
          label="Remove"
          accessibilityLabel={`Remove ${member.name}`}
          variant="destructive"
          onPress={removeMember}
        />
      </Columns>
    </ExpandableRow>
  );
}

import { useState, type ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import { StatusMessage } from '../../components/feedback/StatusMessage';
import { useRecord } from '../../contexts/AccountContext';
import {
  isActiveMember,
  type LineupMember,
} from '../../model/lineup/lineupMember';
import { InvitationPreviewModal } from './InvitationPreviewModal';

/** Lets a leader send the invitation link of a member who has no account. */
export function InvitationActions({
  member,
}: {
  member: LineupMember;
}): ReactElement | null {
  const show = useRecord('show', member.showId);
  const [isPreviewOpen, setIsPreviewOpen] = useState(false);
  const [confirmation, setConfirmation] = useState<string | null>(null);
  if (!show || show.status === 'cancelled' || !isActiveMember(member)) {
    return null;
  }

  return (
    <>
      {confirmation && <StatusMessage tone="success" title={confirmation} />}
      <Button
        label="Send invitation"
        accessibilityLabel={`Send invitation to ${member.name}`}
        icon="send-outline"
        onPress={() => setIsPreviewOpen(true)}
      />
      {isPreviewOpen && (
        <InvitationPreviewModal
          show={show}
          member={member}
          onSent={setConfirmation}
          onClose={() => setIsPreviewOpen(false)}
        />
      )}
    </>
  );
}

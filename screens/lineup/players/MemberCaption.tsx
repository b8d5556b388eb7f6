import type { ReactElement } from 'react';
import { Caption } from '../../../components/text';
import { useRecord } from '../../../contexts/AccountContext';
import type { RosterMember } from '../../../contexts/lineup/useRoster';
import { PAYMENT_ROLE_LABELS } from '../../../formatters/lineup';
import { joinDetails } from '../../../formatters/text';

/** A member's payment role, and how the leader reaches them. */
export function MemberCaption({
  member,
}: {
  member: RosterMember;
}): ReactElement {
  const contact = useRecord('contact', member.contactId);
  return (
    <Caption>
      {joinDetails(
        PAYMENT_ROLE_LABELS[member.paymentRole],
        member.userId !== null && 'On Gigtill',
        contact?.phone,
        contact?.email,
      )}
    </Caption>
  );
}

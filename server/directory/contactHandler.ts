import { isDeepEqual } from '../../model/common/comparison';
import type { Contact } from '../../model/directory/contact';
import { renameBandMembers } from '../bands/renameBandMembers';
import { inviteLinkedUser } from '../invitations/contactSlots';
import { revokeInvitationCodes } from '../invitations/invitationCodes';
import { loadReferringRecords } from '../sync/loadReferringRecords';
import type { RecordHandler } from '../sync/RecordHandler';
import { findLinkedUserId } from './contactLinks';

export const contactHandler: RecordHandler<Contact> = {
  async authorizeUpsert({ transaction, previous, next }) {
    const hasStaleCopies =
      previous &&
      (next.name !== previous.name ||
        !isDeepEqual(next.payHandles, previous.payHandles));
    if (hasStaleCopies) {
      await loadReferringRecords(
        transaction,
        'show',
        'clientContactId',
        next.id,
      );
      await loadReferringRecords(
        transaction,
        'lineupMember',
        'contactId',
        next.id,
      );
    }
    return { ...next, linkedUserId: await findLinkedUserId(transaction, next) };
  },

  async handleWrite({ transaction, previous, next }) {
    if (!previous || !next) {
      return;
    }
    if (previous.name !== next.name) {
      await renameBandMembers(transaction, next);
    }
    // A link that went to a mistyped address must stop working.
    if (previous.email !== null && previous.email !== next.email) {
      await revokeInvitationCodes(transaction, 'contactId', next.id);
    }
    if (next.linkedUserId && next.linkedUserId !== previous.linkedUserId) {
      await inviteLinkedUser(transaction, next.id);
    }
  },
};

import { isDeepEqual } from '../../model/common/comparison';
import type { Contact } from '../../model/directory/contact';
import { renameBandMembers } from '../bands/renameBandMembers';
import { loadReferringRecords } from '../sync/loadReferringRecords';
import type { RecordHandler } from '../sync/RecordHandler';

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
    return next;
  },

  async handleWrite({ transaction, previous, next }) {
    if (previous && next && previous.name !== next.name) {
      await renameBandMembers(transaction, next);
    }
  },
};

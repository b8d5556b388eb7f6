import { isDeepEqual } from '../../model/common/comparison';
import type { Contact } from '../../model/directory/contact';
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
};

import type { Band } from '../../model/bands/band';
import { syncBandChat } from '../chats/syncBandChat';
import type { RecordHandler } from '../sync/RecordHandler';
import { readBandMembers } from './lockBand';
import { publishBand } from './publishBand';

export const bandHandler: RecordHandler<Band> = {
  async authorizeUpsert({ transaction, next }) {
    const owner = await transaction.findRecord('user', next.ownerId);
    return { ...next, ownerName: owner?.name ?? '' };
  },

  async handleWrite({ transaction, previous, next }) {
    const { id: bandId } = (next ?? previous) as Band;
    const members = await readBandMembers(transaction, bandId);
    if (!next) {
      const memberIds = members.map(member => member.id);
      await transaction.loadRecords('bandMember', memberIds);
      memberIds.forEach(id =>
        transaction.records.removeRecord('bandMember', id),
      );
      await syncBandChat(transaction, bandId, undefined);
    }
    publishBand(transaction, {
      before: previous && { band: previous, members },
      after: next && { band: next, members },
    });
  },
};

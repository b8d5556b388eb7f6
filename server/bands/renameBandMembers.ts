import type { OwnedRecord } from '../../model/common/ownedRecord';
import type { Database } from '../database/tables';
import type { RecordTransaction } from '../sync/RecordTransaction';
import { lockBand } from './lockBand';
import { publishBand } from './publishBand';
import { updateBandMember } from './updateBandMember';

type Person = OwnedRecord & { name: string };

/** A client chooses its contacts' ids, so an id alone does not tell a contact from a user. */
function isUser(person: Person): boolean {
  return person.id === person.ownerId;
}

function selectMemberships(
  database: Database,
  person: Person,
): Promise<{ id: string }[]> {
  const members = database
    .selectFrom('bandMembers')
    .select('id')
    .where('deletedAt', 'is', null)
    .orderBy('bandId');
  return isUser(person)
    ? members.where('userId', '=', person.id).execute()
    : members
        .where('contactId', '=', person.id)
        .where('userId', 'is', null)
        .execute();
}

async function renameBandOwner(
  transaction: RecordTransaction,
  owner: Person,
): Promise<void> {
  const bands = await transaction.database
    .selectFrom('bands')
    .select('id')
    .where('ownerId', '=', owner.id)
    .where('deletedAt', 'is', null)
    .orderBy('id')
    .execute();
  for (const { id } of bands) {
    const before = await lockBand(transaction, id);
    if (before) {
      const band = { ...before.band, ownerName: owner.name };
      transaction.records.putRecord('band', band);
      publishBand(transaction, { before, after: { ...before, band } });
    }
  }
}

/** Updates the name of the user or contact `person` in every band. */
export async function renameBandMembers(
  transaction: RecordTransaction,
  person: Person,
): Promise<void> {
  for (const { id } of await selectMemberships(transaction.database, person)) {
    const member = await transaction.findRecord('bandMember', id);
    if (member) {
      await updateBandMember(transaction, { ...member, name: person.name });
    }
  }
  if (isUser(person)) {
    await renameBandOwner(transaction, person);
  }
}

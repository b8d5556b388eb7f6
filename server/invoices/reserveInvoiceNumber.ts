import type { NumberRequest } from '../../model/invoices/invoiceNumbers';
import type { Database } from '../database/tables';
import type { ServerContext } from '../ServerContext';
import { runTransaction } from '../sync/runTransaction';

/** Returns the number that the invoice carries, or else the one reserved for it. */
async function findAssignedNumber(
  database: Database,
  ownerId: string,
  invoiceId: string,
): Promise<string | undefined> {
  const invoice = await database
    .selectFrom('invoices')
    .select('number')
    .where('ownerId', '=', ownerId)
    .where('id', '=', invoiceId)
    .executeTakeFirst();
  const reservation = await database
    .selectFrom('invoiceNumbers')
    .select('number')
    .where('ownerId', '=', ownerId)
    .where('invoiceId', '=', invoiceId)
    .executeTakeFirst();
  return invoice?.number ?? reservation?.number;
}

/** Returns the number of `invoiceId`, which is the owner's next one on the first call. */
export function reserveInvoiceNumber(
  context: ServerContext,
  ownerId: string,
  { invoiceId, minSequence }: NumberRequest,
): Promise<string> {
  // One user's transactions run one at a time, so two devices never read the same maximum.
  return runTransaction(context, ownerId, async ({ database }) => {
    const assignedNumber = await findAssignedNumber(
      database,
      ownerId,
      invoiceId,
    );
    if (assignedNumber !== undefined) {
      return assignedNumber;
    }
    const { maxSequence } = await database
      .selectFrom('invoiceNumbers')
      .select(({ fn }) => fn.max<number | null>('sequence').as('maxSequence'))
      .where('ownerId', '=', ownerId)
      .executeTakeFirstOrThrow();
    const sequence = Math.max(minSequence, (maxSequence ?? 0) + 1);
    const number = String(sequence);
    await database
      .insertInto('invoiceNumbers')
      .values({ ownerId, number, sequence, invoiceId })
      .execute();
    return number;
  });
}

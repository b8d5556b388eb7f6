import { isDeepEqual } from '../../model/common/comparison';
import type { Invoice } from '../../model/invoices/invoice';
import { parseSequence } from '../../model/invoices/invoiceNumbers';
import { requireOwnShow } from '../shows/showAccess';
import {
  assertAllowed,
  hasChangedField,
  type RecordHandler,
  type Upsert,
} from '../sync/RecordHandler';

async function authorizeNumber({
  transaction,
  userId,
  previous,
  next,
}: Upsert<Invoice>): Promise<void> {
  if (previous?.number) {
    assertAllowed(
      next.number === previous.number,
      `This invoice already has the number ${previous.number}, which can’t change.`,
    );
  } else if (next.number !== null) {
    const otherUse = await transaction.database
      .selectFrom('invoiceNumbers')
      .select('invoiceId')
      .where('ownerId', '=', userId)
      .where('number', '=', next.number)
      .where('invoiceId', '!=', next.id)
      .executeTakeFirst();
    assertAllowed(
      !otherUse,
      `The number ${next.number} belongs to another invoice.`,
    );
  }
}

function authorizePaidInvoiceEdit(
  paidInvoice: Invoice,
  { next, fieldNames }: Upsert<Invoice>,
): Invoice {
  // A device that has not pulled the payment may still send its draft, which must not undo the payment.
  const isStaleSend =
    fieldNames.includes('issueDate') && !fieldNames.includes('paidDate');
  const status = isStaleSend ? 'paid' : next.status;
  assertAllowed(
    status !== 'paid' || isDeepEqual(paidInvoice.lines, next.lines),
    'This invoice is paid. Mark it as not paid before you change its lines.',
  );
  return { ...next, status };
}

export const invoiceHandler: RecordHandler<Invoice> = {
  async authorizeUpsert(upsert) {
    const { previous, next } = upsert;
    requireOwnShow(upsert);
    await authorizeNumber(upsert);
    return previous?.status === 'paid'
      ? authorizePaidInvoiceEdit(previous, upsert)
      : next;
  },
  async handleWrite(write) {
    const { transaction, next } = write;
    if (next?.number && hasChangedField(write, 'number')) {
      await transaction.database
        .insertInto('invoiceNumbers')
        .values({
          ownerId: next.ownerId,
          number: next.number,
          sequence: parseSequence(next.number),
          invoiceId: next.id,
        })
        .onConflict(conflict => conflict.doNothing())
        .execute();
    }
  },
};

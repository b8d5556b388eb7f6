import { addDaysToIsoDate, type IsoDate } from '../../model/common/isoDate';
import type { InvoiceFields } from '../../model/invoices/invoice';
import { getInvoiceSettingsId } from '../../model/invoices/invoiceSettings';
import { buildUpsert, type Change } from '../../model/sync/change';
import { listBandShows, type BandShow } from './bandShows';
import type { SeedContext } from './SeedContext';

const CLUB_FIELDS: Partial<InvoiceFields> = {
  billToName: 'Blue Room',
  billToDetails: 'Attn: Rosa Delgado\n412 Marigold Ave, Nashville, TN',
  lines: [{ label: 'Performance fee', amountCents: 60_000 }],
};

const WEDDING_FIELDS: Partial<InvoiceFields> = {
  billToName: 'Cedar Hall',
  billToDetails: 'Attn: Walt Emerson\n2300 Orchard Pike, Franklin, TN',
  lines: [
    { label: 'Performance fee', amountCents: 280_000 },
    { label: 'PA and lights', amountCents: 25_000 },
  ],
  note: 'Thank you for having us!',
};

function buildInvoice(
  show: BandShow,
  issueDate: IsoDate | null,
  fields: Partial<InvoiceFields>,
): Change {
  return buildUpsert('invoice', `invoice-${show.id}`, {
    showId: show.id,
    showFeeCents: show.fields.feeCents,
    issueDate,
    dueDate: addDaysToIsoDate(show.date, 14),
    paidDate: fields.status === 'paid' ? addDaysToIsoDate(show.date, 9) : null,
    ...fields,
  });
}

/** Gives the bandleader a paid, an overdue, a sent and a draft invoice. */
export async function seedInvoices({
  today,
  userIds,
  pushChanges,
}: SeedContext): Promise<void> {
  const shows = listBandShows(today);
  const weddings = shows.filter(show => show.fields.venueId === 'cedar-hall');
  const clubShows = shows.filter(show => show.fields.venueId === 'blue-room');
  const nextWeddingIndex = weddings.findIndex(show => show.date >= today);
  const nextClubIndex = clubShows.findIndex(show => show.date >= today);
  const pastWedding = weddings[nextWeddingIndex - 1];
  const pastClubShow = clubShows[nextClubIndex - 2];

  await pushChanges('leader', [
    buildUpsert('invoiceSettings', getInvoiceSettingsId(userIds.leader), {
      businessName: 'Priya Raman Music',
      businessAddress:
        '1120 Larkspur Lane\nNashville, TN 37206\npriya@example.com',
      paymentInstructions: 'Checks payable to Priya Raman Music.',
    }),
    buildInvoice(pastWedding, pastWedding.date, {
      ...WEDDING_FIELDS,
      number: '1001',
      status: 'paid',
    }),
    buildInvoice(pastClubShow, pastClubShow.date, {
      ...CLUB_FIELDS,
      number: '1002',
      status: 'sent',
    }),
    buildInvoice(weddings[nextWeddingIndex], today, {
      ...WEDDING_FIELDS,
      number: '1003',
      status: 'sent',
    }),
    buildInvoice(clubShows[nextClubIndex], null, CLUB_FIELDS),
  ]);
}

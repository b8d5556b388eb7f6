import { getBandMemberId } from '../../model/bands/bandMember';
import { getLineupMemberId } from '../../model/lineup/lineupMember';
import { buildUpsert } from '../../model/sync/change';
import { findNextShow } from './bandShows';
import type { SeedContext } from './SeedContext';
import type { SeedRole } from './testLogins';

interface SeedBand {
  id: string;
  name: string;
  owner: SeedRole;
  agreedPayCents: number;
  members: { role: SeedRole; instrument: string; hasAccepted: boolean }[];
}

export const TRIO_BAND_ID = 'priya-raman-trio';
const WEDDING_BAND_ID = 'marigold-five';

const SAX_PLAYER = {
  contactId: 'jules',
  instrument: 'sax',
  agreedPayCents: 45_000,
};

const BANDS: SeedBand[] = [
  {
    id: TRIO_BAND_ID,
    name: 'Priya Raman Trio',
    owner: 'leader',
    agreedPayCents: 15_000,
    members: [
      { role: 'bassist', instrument: 'bass', hasAccepted: true },
      { role: 'drummer', instrument: 'drums', hasAccepted: true },
    ],
  },
  {
    id: WEDDING_BAND_ID,
    name: 'The Marigold Five',
    owner: 'leader',
    agreedPayCents: 45_000,
    members: [
      { role: 'bassist', instrument: 'bass', hasAccepted: true },
      { role: 'drummer', instrument: 'drums', hasAccepted: true },
      { role: 'soloist', instrument: 'guitar', hasAccepted: false },
    ],
  },
  {
    id: 'north-shore-duo',
    name: 'North Shore Duo',
    owner: 'soloist',
    agreedPayCents: 10_000,
    members: [
      { role: 'drummer', instrument: 'percussion', hasAccepted: false },
    ],
  },
];

async function seedBand(
  { userIds, pushChanges }: SeedContext,
  { id: bandId, name, owner, agreedPayCents, members }: SeedBand,
): Promise<void> {
  await pushChanges(owner, [buildUpsert('band', bandId, { name })]);
  for (const { role, instrument, hasAccepted } of members) {
    const userId = userIds[role];
    const memberId = getBandMemberId(bandId, userId);
    await pushChanges(owner, [
      buildUpsert('bandMember', memberId, {
        bandId,
        userId,
        instrument,
        agreedPayCents,
      }),
    ]);
    if (hasAccepted) {
      await pushChanges(role, [
        buildUpsert('bandMember', memberId, { status: 'accepted' }),
      ]);
    }
  }
}

export async function seedBands(context: SeedContext): Promise<void> {
  const { userIds, pushChanges } = context;
  for (const band of BANDS) {
    await seedBand(context, band);
  }
  const wedding = findNextShow(context, 'cedar-hall');
  await pushChanges('leader', [
    buildUpsert(
      'bandMember',
      getBandMemberId(WEDDING_BAND_ID, SAX_PLAYER.contactId),
      { bandId: WEDDING_BAND_ID, ...SAX_PLAYER },
    ),
    buildUpsert(
      'lineupMember',
      getLineupMemberId(wedding.id, SAX_PLAYER.contactId),
      { showId: wedding.id, ...SAX_PLAYER },
    ),
  ]);
  await pushChanges('soloist', [
    buildUpsert('joinRequest', 'soloist-wedding', {
      leaderId: userIds.leader,
      date: wedding.date,
      venueName: 'Cedar Hall',
      instrument: 'guitar',
    }),
  ]);
}

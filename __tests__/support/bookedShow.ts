import { getPayoutId } from '../../model/settlement/generatedIds';
import { buildUpsert } from '../../model/sync/change';
import { buildInvitation, buildNewShow } from './changes';
import type { TestServer } from './testServer';
import { signUpUser } from './testUser';

/** Priya's $987.65 show on January 15, with Dana confirmed at $150 and Marcus invited at $222.22. */
export async function createBookedShow(server: TestServer) {
  const priya = await signUpUser(server, 'Priya');
  const dana = await signUpUser(server, 'Dana', {
    payHandles: { cash: 'danabass' },
  });
  const marcus = await signUpUser(server, 'Marcus', {
    payHandles: { cash: 'marcusdrums' },
  });
  const show = buildNewShow({ feeCents: 98_765, notes: 'Private notes' });
  const showId = show.recordId;
  const danaSlot = buildInvitation(showId, dana.userId, {
    instrument: 'bass',
    agreedPayCents: 15_000,
  });
  const marcusSlot = buildInvitation(showId, marcus.userId, {
    instrument: 'drums',
    agreedPayCents: 22_222,
  });
  await priya.saveChanges(show, danaSlot, marcusSlot);
  await dana.saveChanges(
    buildUpsert('lineupMember', danaSlot.recordId, { status: 'confirmed' }),
  );
  return {
    priya,
    dana,
    marcus,
    showId,
    danaSlotId: danaSlot.recordId,
    marcusSlotId: marcusSlot.recordId,
    danaPayoutId: getPayoutId(danaSlot.recordId),
  };
}

import { randomUUID } from 'node:crypto';
import type { ContactFields } from '../../model/directory/contact';
import { getLineupMemberId } from '../../model/lineup/lineupMember';
import type { ShowFields } from '../../model/shows/show';
import { buildUpsert } from '../../model/sync/change';
import { buildNewShow } from './changes';
import type { TestServer } from './testServer';
import { signUpUser } from './testUser';

interface Overrides {
  show?: Partial<ShowFields>;
  contact?: Partial<ContactFields>;
}

/** Priya's $987.65 show on January 15, with her contact Jules invited on sax at $150. */
export async function createContactSlot(
  server: TestServer,
  overrides: Overrides = {},
) {
  const priya = await signUpUser(server, 'Priya');
  const show = buildNewShow({
    feeCents: 98_765,
    notes: 'Private notes',
    ...overrides.show,
  });
  const showId = show.recordId;
  const contactId = randomUUID();
  const contactEmail = `${contactId}@example.com`;
  const memberId = getLineupMemberId(showId, contactId);
  await priya.saveChanges(
    show,
    buildUpsert('contact', contactId, {
      name: 'Jules',
      email: contactEmail,
      ...overrides.contact,
    }),
    buildUpsert('lineupMember', memberId, {
      showId,
      contactId,
      instrument: 'sax',
      agreedPayCents: 15_000,
    }),
  );
  return { priya, showId, contactId, contactEmail, memberId };
}

/** Like `createContactSlot`, with the invitation link for Jules. */
export async function createInvitationLink(
  server: TestServer,
  overrides?: Overrides,
) {
  const slot = await createContactSlot(server, overrides);
  const { data } = await slot.priya.http.post('/invitations', {
    memberId: slot.memberId,
  });
  const url: string = data.url;
  return { ...slot, url, code: url.slice(url.lastIndexOf('/') + 1) };
}

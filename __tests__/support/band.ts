import { randomUUID } from 'node:crypto';
import { getBandMemberId, type BandMember } from '../../model/bands/bandMember';
import { buildUpsert } from '../../model/sync/change';
import type { TestServer } from './testServer';
import { signUpUser, type TestUser } from './testUser';

export function buildBandMember(
  bandId: string,
  { userId }: TestUser,
  fields: Partial<BandMember> = {},
) {
  return buildUpsert('bandMember', getBandMemberId(bandId, userId), {
    bandId,
    userId,
    ...fields,
  });
}

export function buildBandAnswer(
  bandId: string,
  { userId }: TestUser,
  status: BandMember['status'],
) {
  return buildUpsert('bandMember', getBandMemberId(bandId, userId), { status });
}

/** Priya's band "Night Owls", with Dana accepted at $150 and Marcus invited at $222.22. */
export async function createBand(server: TestServer) {
  const priya = await signUpUser(server, 'Priya');
  const dana = await signUpUser(server, 'Dana');
  const marcus = await signUpUser(server, 'Marcus');
  const bandId = randomUUID();
  const danaMember = buildBandMember(bandId, dana, {
    instrument: 'bass',
    agreedPayCents: 15_000,
  });
  await priya.saveChanges(
    buildUpsert('band', bandId, { name: 'Night Owls' }),
    danaMember,
    buildBandMember(bandId, marcus, {
      instrument: 'drums',
      agreedPayCents: 22_222,
    }),
  );
  await dana.saveChanges(buildBandAnswer(bandId, dana, 'accepted'));
  return { priya, dana, marcus, bandId, danaMemberId: danaMember.recordId };
}

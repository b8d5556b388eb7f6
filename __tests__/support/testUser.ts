/** A user who talks to the server through the raw API, with none of the app's client code. */
import axios from 'axios';
import { randomUUID } from 'node:crypto';
import type { UserFields } from '../../model/account/user';
import { buildUpsert, type Change } from '../../model/sync/change';
import type { Rejection, SyncRecord } from '../../model/sync/protocol';
import type { RecordMap, RecordType } from '../../model/sync/recordTypes';
import type { TestServer } from './testServer';

export const PASSWORD = 'correct horse battery';

export type TestUser = Awaited<ReturnType<typeof signUpUser>>;

/** Returns an HTTP client that resolves for every status. */
export function createHttpClient(server: { url: string }, token?: string) {
  return axios.create({
    baseURL: server.url,
    proxy: false,
    validateStatus: null,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
}

export async function signUpUser(
  server: TestServer,
  name: string,
  profile: Partial<UserFields> = {},
) {
  const email = `${randomUUID()}@example.com`;
  const signup = await createHttpClient(server).post('/auth/signup', {
    email,
    password: PASSWORD,
  });
  const { token, userId } = signup.data as { token: string; userId: string };
  const http = createHttpClient(server, token);

  /** Pushes `changes`, which may override `id` and `updatedAt`, and returns the rejections. */
  async function pushChanges(
    ...changes: (Change & { id?: string; updatedAt?: number })[]
  ): Promise<Rejection[]> {
    const mutations = changes.map(change => ({
      id: randomUUID(),
      updatedAt: server.clock.getNow(),
      ...change,
    }));
    const { status, data } = await http.post('/sync', { mutations });
    if (status !== 200) {
      throw new Error(`POST /sync answered ${status}: ${data.message}`);
    }
    return data.rejections;
  }

  /** Like `pushChanges`, and throws if a change is rejected. */
  async function saveChanges(...changes: Parameters<typeof pushChanges>) {
    const rejections = await pushChanges(...changes);
    if (rejections.length > 0) {
      throw new Error(
        `POST /sync rejected a mutation: ${rejections[0].message}`,
      );
    }
  }

  /** Returns every item of a full pull, deletions included. */
  async function pullItems() {
    const items: SyncRecord[] = [];
    let page = { cursor: undefined, hasMore: true, records: [] };
    while (page.hasMore) {
      page = (await http.get('/sync', { params: { since: page.cursor } })).data;
      items.push(...page.records);
    }
    return items;
  }

  async function pullRecords<Type extends RecordType>(type: Type) {
    const items = await pullItems();
    return items
      .filter(item => item.type === type && item.data)
      .map(item => item.data as RecordMap[Type]);
  }

  await saveChanges(buildUpsert('user', userId, { name, ...profile }));
  return {
    name,
    email,
    token,
    userId,
    http,
    pushChanges,
    saveChanges,
    pullItems,
    pullRecords,
  };
}

import { randomUUID } from 'node:crypto';
import { getBlockId } from '../../model/network/block';
import { buildUpsert } from '../../model/sync/change';
import type { TestUser } from './testUser';

export function buildBlock(blocker: TestUser, blocked: TestUser) {
  return buildUpsert('block', getBlockId(blocker.userId, blocked.userId), {
    blockedUserId: blocked.userId,
    name: blocked.name,
  });
}

export function buildRequest(recipient: TestUser) {
  return buildUpsert('connection', randomUUID(), {
    toUserId: recipient.userId,
  });
}

/** Connects two users through a request and its acceptance, and returns the connection's id. */
export async function connectUsers(sender: TestUser, recipient: TestUser) {
  const request = buildRequest(recipient);
  await sender.saveChanges(request);
  await recipient.saveChanges(
    buildUpsert('connection', request.recordId, { status: 'accepted' }),
  );
  return request.recordId;
}

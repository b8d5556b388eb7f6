import { randomUUID } from 'node:crypto';
import { chunkArray } from '../../model/common/collections';
import type { Change } from '../../model/sync/change';
import { MAX_PUSH_MUTATION_COUNT } from '../../model/sync/protocol';
import type { ServerContext } from '../../server/ServerContext';
import { pushMutations } from '../../server/sync/pushMutations';

export async function pushSeedChanges(
  server: ServerContext,
  userId: string,
  changes: Change[],
): Promise<void> {
  for (const batch of chunkArray(changes, MAX_PUSH_MUTATION_COUNT)) {
    const mutations = batch.map(change => ({
      ...change,
      id: randomUUID(),
      updatedAt: server.getNow(),
    }));
    const { rejections } = await pushMutations(server, userId, mutations);
    if (rejections.length > 0) {
      throw new Error(
        `The server rejected a seed mutation: ${rejections[0].message}`,
      );
    }
  }
}

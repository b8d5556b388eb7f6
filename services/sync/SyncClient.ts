import {
  MAX_PUSH_MUTATION_COUNT,
  type Mutation,
  type PullPage,
} from '../../model/sync/protocol';
import { buildRecoveryChanges } from '../../model/sync/recovery/buildRecoveryChanges';
import { hasErrorCode, type ApiClient } from '../api/ApiClient';
import { createTaskQueue } from '../createTaskQueue';
import type { Clock } from '../device/Clock';
import { generateId } from '../generateId';
import { splitIntoJsonChunks } from '../storage/jsonStorage';
import { keepLatestItems } from './RecordLog';
import type { PullResult, Replica } from './Replica';
import { requestPullPage, requestPush } from './syncApi';

/** Exchanges a replica's changes with the server. docs/sync.md describes the protocol. */
export class SyncClient {
  private readonly replica: Replica;
  private readonly api: ApiClient;
  private readonly clock: Clock;
  private readonly enqueueTask = createTaskQueue();
  private waitingSync: Promise<void> | undefined;
  /** The pages of an interrupted pull, so a retry on a weak signal continues where it stopped. */
  private partialPull:
    { since: string | undefined; pages: PullPage[] } | undefined;

  constructor(replica: Replica, api: ApiClient, clock: Clock) {
    this.replica = replica;
    this.api = api;
    this.clock = clock;
  }

  /** Pushes, then pulls to the end. Calls made during a sync share one further sync. */
  runSync(): Promise<void> {
    this.waitingSync ??= this.enqueueTask(async () => {
      this.waitingSync = undefined;
      try {
        await this.pushAndPull();
      } catch (error) {
        if (!hasErrorCode(error, 'epoch_changed')) {
          throw error;
        }
        this.partialPull = undefined;
        await this.recoverAfterRestore();
        await this.pushAndPull();
      }
    });
    return this.waitingSync;
  }

  waitUntilIdle(): Promise<void> {
    return this.enqueueTask(async () => undefined);
  }

  private async pushAndPull(): Promise<void> {
    const cursor = this.replica.log.getPosition()?.cursor;
    const answeredIds = new Set<string>();
    try {
      await this.pushMutations(
        this.replica.queue.listItems(),
        cursor,
        answeredIds,
      );
    } finally {
      // Other people's changes must arrive even while the push keeps failing.
      await this.replica.applyPull(await this.pullToEnd(cursor), answeredIds);
    }
  }

  /** Adds the id of each mutation that the server applied or rejected to `answeredIds`. */
  private async pushMutations(
    mutations: Mutation[],
    cursor: string | undefined,
    answeredIds: Set<string>,
  ): Promise<void> {
    for (const { items, json } of splitIntoJsonChunks(
      mutations,
      MAX_PUSH_MUTATION_COUNT,
    )) {
      const { rejections, deferredMutationIds } = await requestPush(
        this.api,
        json,
        cursor,
      );
      if (rejections.length > 0) {
        await this.replica.addRejections(
          rejections.flatMap(({ mutationId, code, message }) =>
            items
              .filter(({ id }) => id === mutationId)
              .map(mutation => ({ ...mutation, code, message })),
          ),
        );
      }
      items.forEach(({ id }) => answeredIds.add(id));
      deferredMutationIds.forEach(id => answeredIds.delete(id));
    }
  }

  private async pullToEnd(since: string | undefined): Promise<PullResult> {
    if (!this.partialPull || this.partialPull.since !== since) {
      this.partialPull = { since, pages: [] };
    }
    const { pages } = this.partialPull;
    let page: PullPage;
    do {
      page = await requestPullPage(this.api, pages.at(-1)?.cursor ?? since);
      pages.push(page);
    } while (page.hasMore);
    this.partialPull = undefined;

    const { cursor, serverTime } = page;
    return {
      items: pages.flatMap(({ records }) => records),
      position: {
        cursor,
        pulledAt: serverTime,
        serverOffsetMs: serverTime - this.clock.getNow(),
      },
    };
  }

  /** Sends a restored server the records that it lost, and only then adopts its history. */
  private async recoverAfterRestore(): Promise<void> {
    const { replica } = this;
    const changes = buildRecoveryChanges(
      await replica.readServerItems(),
      keepLatestItems((await this.pullToEnd(undefined)).items),
      replica.userId,
      replica.log.getPosition()?.pulledAt ?? 0,
    );
    const mutations = changes.map(change => ({ id: generateId(), ...change }));
    await this.pushMutations(mutations, undefined, new Set());
    await replica.replaceServerRecords(await this.pullToEnd(undefined));
  }
}

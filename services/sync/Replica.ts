import {
  applyPendingMutations,
  completeDueShows,
} from '../../model/sync/applyPendingMutations';
import type { Change } from '../../model/sync/change';
import type {
  Mutation,
  RejectedMutation,
  SyncRecord,
} from '../../model/sync/protocol';
import { readSyncRecord } from '../../model/sync/readSyncRecord';
import { RecordSet } from '../../model/sync/RecordSet';
import { createTaskQueue } from '../createTaskQueue';
import type { Clock } from '../device/Clock';
import type { KeyValueStorage } from '../device/KeyValueStorage';
import { buildMutations } from './buildMutations';
import { PersistentList } from './PersistentList';
import { keepLatestItems, RecordLog, type SyncPosition } from './RecordLog';

const CLOCK_DRIFT_TOLERANCE_MS = 2_000;

export interface PullResult {
  items: SyncRecord[];
  position: SyncPosition;
}

interface ReplicaOptions {
  userId: string;
  storage: KeyValueStorage;
  clock: Clock;
  /** Called after each change to the records, the queue or the rejections. */
  onChange(): void;
}

/**
 * One account's data on this device. The server's records and the unsent mutations are stored
 * apart, and `records` shows the mutations applied on top. Every write reaches the disk first.
 */
export class Replica {
  readonly records = new RecordSet();
  readonly log: RecordLog;
  readonly queue: PersistentList<Mutation>;
  readonly rejections: PersistentList<RejectedMutation>;
  readonly userId: string;
  private readonly options: ReplicaOptions;
  private readonly enqueueTask = createTaskQueue();

  constructor(options: ReplicaOptions) {
    this.options = options;
    this.userId = options.userId;
    this.log = new RecordLog(options.storage);
    this.queue = new PersistentList(options.storage, 'queue:');
    this.rejections = new PersistentList(options.storage, 'rejected:');
  }

  /** Returns the server's time, estimated from the device's clock and the last pull. */
  getServerTime(): number {
    return (
      this.options.clock.getNow() +
      (this.log.getPosition()?.serverOffsetMs ?? 0)
    );
  }

  loadFromStorage(): Promise<void> {
    return this.runWrite(async () => {
      const [items] = await Promise.all([
        this.log.readItems(),
        this.queue.loadItems(),
        this.rejections.loadItems(),
      ]);
      this.rebuildRecords(items);
    });
  }

  /** Resolves once all of `changes` are on disk. If it rejects, none was saved. */
  saveChanges(changes: readonly Change[]): Promise<void> {
    return this.runWrite(async () => {
      const now = this.getServerTime();
      const mutations = buildMutations(this.records, changes, this.userId, now);
      await this.queue.appendItems(mutations);
      applyPendingMutations(this.records, mutations, this.userId, now);
    });
  }

  /** Stores `rejections`. One that a repeated push reported again is stored once. */
  addRejections(rejections: readonly RejectedMutation[]): Promise<void> {
    return this.runWrite(() => {
      const storedIds = new Set(
        this.rejections.listItems().map(({ id }) => id),
      );
      return this.rejections.appendItems(
        rejections.filter(({ id }) => !storedIds.has(id)),
      );
    });
  }

  dismissRejections(mutationIds: readonly string[]): Promise<void> {
    return this.runWrite(() =>
      this.rejections.removeItems(new Set(mutationIds)),
    );
  }

  /** Stores a complete pull, then drops the mutations that the server answered before it. */
  async applyPull(
    { items, position }: PullResult,
    answeredIds: ReadonlySet<string>,
  ): Promise<void> {
    const clockDriftMs = Math.abs(position.pulledAt - this.getServerTime());
    if (
      items.length === 0 &&
      answeredIds.size === 0 &&
      clockDriftMs < CLOCK_DRIFT_TOLERANCE_MS
    ) {
      return;
    }
    await this.runWrite(async () => {
      await this.log.appendItems(items, position);
      try {
        await this.queue.removeItems(answeredIds);
      } finally {
        // The cursor has advanced on disk, so `items` must reach memory even if the removal failed.
        this.rebuildRecords(items);
      }
      await this.log.compactIfNeeded(this.records.countRecords());
    });
  }

  readServerItems(): Promise<SyncRecord[]> {
    return this.enqueueTask(async () =>
      keepLatestItems(await this.log.readItems()),
    );
  }

  /** Replaces all of the server's records, or removes them if `pull` is null. Unsent mutations stay. */
  replaceServerRecords(pull: PullResult | null): Promise<void> {
    return this.runWrite(async () => {
      const removals = (await this.log.readItems()).map(item => ({
        ...item,
        data: null,
      }));
      const items = pull?.items ?? [];
      await this.log.replaceItems(items, pull?.position ?? null);
      this.rebuildRecords([...removals, ...items]);
      await this.log.removeUnusedSegments();
    });
  }

  /** Applies the passing of time: a show completes on the device even with no connection. */
  completeDueShows(): void {
    completeDueShows(this.records, this.userId, this.getServerTime());
    this.options.onChange();
  }

  private rebuildRecords(serverItems: readonly SyncRecord[]): void {
    const now = this.getServerTime();
    this.records.rollBackEdits();
    for (const item of serverItems) {
      this.records.loadRecord(item.type, item.id, readSyncRecord(item));
    }
    applyPendingMutations(
      this.records,
      this.queue.listItems(),
      this.userId,
      now,
    );
    completeDueShows(this.records, this.userId, now);
  }

  private runWrite(write: () => Promise<void>): Promise<void> {
    return this.enqueueTask(write).finally(this.options.onChange);
  }
}

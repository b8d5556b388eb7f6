import { isSubscriptionRequired } from '../../model/account/isSubscriptionRequired';
import { isChangeCovered } from '../../model/account/subscription';
import { groupItems } from '../../model/common/collections';
import { MutationError } from '../../model/sync/MutationError';
import {
  mutationSchema,
  type Mutation,
  type PushResult,
  type Rejection,
} from '../../model/sync/protocol';
import { isDataError } from '../database/errorCodes';
import type { ServerContext } from '../ServerContext';
import { readSubscription } from '../subscription/subscriptions';
import { applyMutation, listShowIdsToLock } from './applyMutation';
import {
  readMutationResults,
  writeMutationResults,
  type MutationResults,
} from './processedMutations';
import type { RecordTransaction } from './RecordTransaction';
import { resolveRecordId } from './resolveRecordId';
import { runTransaction } from './runTransaction';

/** Loads what `mutations` touch with one query per table, so applying them needs few more. */
async function preloadRecords(
  transaction: RecordTransaction,
  mutations: Mutation[],
): Promise<void> {
  for (const [type, group] of groupItems(
    mutations,
    mutation => mutation.type,
  )) {
    await transaction.loadRecords(
      type,
      group.map(mutation => mutation.recordId),
    );
  }
  await transaction.lockShows(
    mutations.flatMap(mutation => listShowIdsToLock(transaction, mutation)),
  );
}

async function applyOrReject(
  transaction: RecordTransaction,
  userId: string,
  mutation: Mutation,
): Promise<Rejection | null> {
  try {
    // Clamping stops a device whose clock is ahead from winning every later conflict.
    const updatedAt = Math.min(mutation.updatedAt, transaction.now);
    await applyMutation(transaction, userId, { ...mutation, updatedAt });
    return null;
  } catch (error) {
    if (!(error instanceof MutationError)) {
      throw error;
    }
    const message = error.fieldName
      ? `${error.fieldName}: ${error.message}`
      : error.message;
    return { mutationId: mutation.id, code: error.code, message };
  }
}

function applyBatch(
  context: ServerContext,
  userId: string,
  mutations: Mutation[],
): Promise<PushResult> {
  return runTransaction(context, userId, async transaction => {
    const { database, now } = transaction;
    const expiresAt = Date.parse(
      (await readSubscription(database, userId)).expiresAt,
    );
    const storedResults = await readMutationResults(
      database,
      userId,
      mutations.map(({ id }) => id),
    );
    const newMutations = mutations.filter(
      mutation => !storedResults.has(mutation.id),
    );
    await preloadRecords(transaction, newMutations);

    const newResults: MutationResults = new Map();
    const deferredMutationIds: string[] = [];
    for (const mutation of newMutations) {
      if (
        isSubscriptionRequired(mutation) &&
        !isChangeCovered(expiresAt, mutation.updatedAt, now)
      ) {
        deferredMutationIds.push(mutation.id);
      } else if (!newResults.has(mutation.id)) {
        newResults.set(
          mutation.id,
          await applyOrReject(transaction, userId, mutation),
        );
      }
    }
    await writeMutationResults(database, userId, newResults);
    const results = [...storedResults.values(), ...newResults.values()];
    return {
      rejections: results.filter(result => result !== null),
      deferredMutationIds,
    };
  });
}

/** Applies `mutations`. When PostgreSQL refuses the batch, halves it to isolate the cause. */
async function applyWithIsolation(
  context: ServerContext,
  userId: string,
  mutations: Mutation[],
): Promise<PushResult[]> {
  try {
    return [await applyBatch(context, userId, mutations)];
  } catch (error) {
    if (!isDataError(error)) {
      throw error;
    }
    if (mutations.length === 1) {
      const [{ id, type }] = mutations;
      context.logger.warn({ error, type }, 'Database refused a mutation');
      const message = 'It conflicts with something that is already saved.';
      return [
        {
          rejections: [{ mutationId: id, code: 'conflict', message }],
          deferredMutationIds: [],
        },
      ];
    }
    const middleIndex = Math.ceil(mutations.length / 2);
    return [
      ...(await applyWithIsolation(
        context,
        userId,
        mutations.slice(0, middleIndex),
      )),
      ...(await applyWithIsolation(
        context,
        userId,
        mutations.slice(middleIndex),
      )),
    ];
  }
}

/** Applies the unvalidated mutations `inputs` in order. A bad one is rejected alone. */
export async function pushMutations(
  context: ServerContext,
  userId: string,
  inputs: unknown[],
): Promise<PushResult> {
  const mutations: Mutation[] = [];
  const malformed: Rejection[] = [];
  for (const input of inputs) {
    const parsed = mutationSchema.safeParse(input);
    if (parsed.success) {
      const recordId = resolveRecordId(parsed.data, userId);
      mutations.push({ ...parsed.data, recordId });
    } else {
      const id = (input as { id?: unknown } | null)?.id;
      const [{ path, message }] = parsed.error.issues;
      malformed.push({
        mutationId: typeof id === 'string' ? id : null,
        code: 'invalid',
        message: `${path.join('.') || 'mutation'}: ${message}`,
      });
    }
  }
  const results =
    mutations.length > 0
      ? await applyWithIsolation(context, userId, mutations)
      : [];
  return {
    rejections: [...malformed, ...results.flatMap(result => result.rejections)],
    deferredMutationIds: results.flatMap(result => result.deferredMutationIds),
  };
}

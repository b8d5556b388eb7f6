import type { Socket } from 'socket.io';
import type { Acknowledgement } from '../../model/sync/acknowledgement';
import { authenticateToken } from '../auth/sessions';
import { createInternalError, HttpError } from '../http/HttpError';
import type { RateLimit } from '../http/rateLimiter';
import type { ServerContext } from '../ServerContext';

const MAX_PENDING_EVENT_COUNT = 200;
const EVENTS_PER_USER: RateLimit = {
  name: 'socket-event',
  maxCount: 600,
  windowSeconds: 60,
};

/** Handles the unvalidated `payload` from `userId`, and returns the acknowledgement's data. */
export type EventHandler = (
  context: ServerContext,
  userId: string,
  payload: unknown,
) => Promise<object>;

async function runHandler(
  context: ServerContext,
  socket: Socket,
  handleEvent: EventHandler,
  payload: unknown,
): Promise<Acknowledgement<object>> {
  try {
    const { userId } = await authenticateToken(
      context,
      socket.handshake.auth.token,
    );
    await context.rateLimiter.countUse(EVENTS_PER_USER, userId);
    return { data: await handleEvent(context, userId, payload) };
  } catch (error) {
    if (!(error instanceof HttpError)) {
      context.logger.error({ error }, 'Socket event failed');
    }
    const { code, message } =
      error instanceof HttpError ? error : createInternalError();
    return { error: { code, message } };
  }
}

/** Runs the events of `socket` one at a time, in order. A failure is acknowledged, never thrown. */
export function handleSocketEvents(
  context: ServerContext,
  socket: Socket,
  handlers: Record<string, EventHandler>,
): void {
  let lastEvent = Promise.resolve();
  let pendingCount = 0;

  for (const [eventName, handleEvent] of Object.entries(handlers)) {
    socket.on(eventName, (...values: unknown[]) => {
      if (pendingCount >= MAX_PENDING_EVENT_COUNT) {
        socket.disconnect(true);
        return;
      }
      pendingCount++;
      lastEvent = lastEvent.then(async () => {
        const result = await runHandler(
          context,
          socket,
          handleEvent,
          values[0],
        );
        pendingCount--;
        // A client decides how many values it sends, and whether it asks for an acknowledgement.
        const acknowledge = values.at(-1);
        if (typeof acknowledge === 'function') {
          acknowledge(result);
        }
      });
      context.backgroundTasks.addTask(lastEvent);
    });
  }
}

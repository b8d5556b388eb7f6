import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { createBackgroundTasks } from './backgroundTasks';
import type { Configuration } from './configuration';
import { createApp } from './createApp';
import { createDatabase, createPool } from './database/connection';
import { migrateDatabase } from './database/migrateDatabase';
import { DrainingServer } from './http/DrainingServer';
import { createRateLimiter } from './http/rateLimiter';
import { answerPresenceQueries } from './realtime/presence';
import { acceptConnections, createSocketServer } from './realtime/socketServer';
import type { ServerContext, ServerDependencies } from './ServerContext';

export interface RunningServer {
  url: string;
  context: ServerContext;
  /** Finishes the requests and socket events in progress, then releases every resource. */
  stop(): Promise<void>;
}

/** Migrates the database, then serves HTTP and Socket.IO. `startTimer` runs the timer jobs. */
export async function startServer(
  configuration: Configuration,
  dependencies: ServerDependencies,
): Promise<RunningServer> {
  const pool = createPool(configuration.databaseUrl, dependencies.logger);
  const database = createDatabase(pool);
  await migrateDatabase(database);

  const context: ServerContext = {
    ...dependencies,
    configuration,
    database,
    sockets: createSocketServer(pool, dependencies.logger),
    rateLimiter: createRateLimiter(pool),
    backgroundTasks: createBackgroundTasks(dependencies.logger),
    getPublicUrl: () => configuration.publicUrl ?? url,
  };
  const httpServer = new DrainingServer(createApp(context));
  context.sockets.attach(httpServer);
  acceptConnections(context);
  answerPresenceQueries(context.sockets);
  await once(
    httpServer.listen(configuration.port, configuration.host),
    'listening',
  );

  const { port } = httpServer.address() as AddressInfo;
  const url = `http://${configuration.host}:${port}`;
  return {
    url,
    context,
    async stop() {
      // Closing Socket.IO also closes the HTTP server that it is attached to.
      await context.sockets.close();
      await context.backgroundTasks.waitUntilIdle();
      await database.destroy();
    },
  };
}

import type { Logger } from 'pino';
import type { Server as SocketServer } from 'socket.io';
import type { BackgroundTasks } from './backgroundTasks';
import type { Configuration } from './configuration';
import type { Database } from './database/tables';
import type { RateLimiter } from './http/rateLimiter';
import type { Mailer } from './mail/Mailer';
import type { PurchaseVerifiers } from './subscription/PurchaseVerifier';

/** What an entry point hands to the server. */
export interface ServerDependencies {
  logger: Logger;
  /** Returns epoch milliseconds. */
  getNow(): number;
  /** Null when mail is not configured. */
  mailer: Mailer | null;
  purchaseVerifiers: PurchaseVerifiers;
}

/** What routes, socket handlers and timer jobs work with. */
export interface ServerContext extends ServerDependencies {
  configuration: Configuration;
  database: Database;
  sockets: SocketServer;
  rateLimiter: RateLimiter;
  backgroundTasks: BackgroundTasks;
  /** Returns the origin for links. It never comes from a request's `Host` header. */
  getPublicUrl(): string;
}

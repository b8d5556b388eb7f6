import type { IsoDate } from '../../model/common/isoDate';
import type { Change } from '../../model/sync/change';
import type { ServerContext } from '../../server/ServerContext';
import type { SeedRole } from './testLogins';

export interface SeedContext {
  server: ServerContext;
  today: IsoDate;
  timeZone: string;
  userIds: Record<SeedRole, string>;
  /** Applies `changes` as a push from that musician's phone. Throws if one is rejected. */
  pushChanges(role: SeedRole, changes: Change[]): Promise<void>;
}

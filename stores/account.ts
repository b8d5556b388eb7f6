import type { AuthResponse } from '../model/account/credentials';
import type { Services } from '../services/Services';
import {
  openAccountConnection,
  type AccountConnection,
} from './accountConnection';

/** Everything that belongs to the signed-in user. */
export type Account = AccountConnection;

export function openAccount(
  services: Services,
  session: AuthResponse,
  onUnauthenticated: () => void,
): Promise<Account> {
  return openAccountConnection(services, session, onUnauthenticated);
}

import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AccountDeletion } from '../model/account/accountDeletion';
import type { AuthResponse, Credentials } from '../model/account/credentials';
import { getUserMessage } from '../model/common/UserFacingError';
import { requestAccountDeletion } from '../services/api/accountApi';
import {
  createApiClient,
  type SessionEndReason,
} from '../services/api/ApiClient';
import {
  requestLogin,
  requestLogout,
  requestSignup,
} from '../services/api/authApi';
import { createTaskQueue } from '../services/createTaskQueue';
import type { StoreServices } from '../services/Services';
import { openAccount, type Account } from './account';
import { deleteLockSecret, updateLockSecret } from './lock/lockSecret';
import {
  openLockStore,
  savePasswordVerifier,
  type LockStore,
  type SessionSource,
} from './lock/lockStore';

export const SESSION_SECRET_NAME = 'session';

export type Session =
  | { status: 'loading' }
  | { status: 'failed'; message: string }
  | { status: 'signedOut'; reason: 'none' | SessionEndReason }
  | { status: 'signedIn'; account: Account; lockStore: LockStore };

export interface SessionState {
  session: Session;
  /** Opens the account whose token is in the keychain. It needs no connection. */
  restoreSession(): Promise<void>;
  signUp(credentials: Credentials): Promise<void>;
  signIn(credentials: Credentials): Promise<void>;
  /** Call this after the server accepts a new password, so that the lock accepts it too. */
  updatePasswordVerifier(newPassword: string): Promise<void>;
  /** Removes the account's synced data from the device, and keeps its unsent changes. */
  signOut(): Promise<void>;
  /** Deletes the account on the server, then all of its data on the device, unsent changes included. */
  deleteAccount(deletion: AccountDeletion): Promise<void>;
  /** Stops the account's activity when the app unmounts, and stays signed in. */
  suspendSession(): Promise<void>;
}

export function createSessionStore(
  services: StoreServices,
): StoreApi<SessionState> {
  const { keychain } = services;
  const anonymousApi = createApiClient(services.httpClient);
  const enqueueTask = createTaskQueue();

  return createStore<SessionState>((setState, getState) => {
    const getAccount = (): Account | undefined => {
      const { session } = getState();
      return session.status === 'signedIn' ? session.account : undefined;
    };

    const deleteCredentials = async ({ userId }: Account): Promise<void> => {
      await keychain.deleteSecret(SESSION_SECRET_NAME);
      await updateLockSecret(keychain, userId, { passwordVerifier: null });
    };

    // The synced data stays: after a database restore it may be the only copy of recent records.
    const handleRevocation = async (account: Account): Promise<void> => {
      if (getAccount() === account) {
        setState({ session: { status: 'signedOut', reason: 'revoked' } });
        await account.close();
        await deleteCredentials(account);
      }
    };

    // The token goes last, so that an interrupted erasure starts again at the next sync.
    const eraseAccount = async (account: Account): Promise<void> => {
      if (getAccount() === account) {
        setState({ session: { status: 'signedOut', reason: 'deleted' } });
        await account.close();
        await account.clearSyncedData();
        await account.clearUnsentData();
        await deleteLockSecret(keychain, account.userId);
        await keychain.deleteSecret(SESSION_SECRET_NAME);
      }
    };

    const startSession = async (
      auth: AuthResponse,
      source: SessionSource,
    ): Promise<void> => {
      const lockStore = await openLockStore(services, auth.userId, source);
      const account: Account = await openAccount(services, auth, reason => {
        enqueueTask(() =>
          reason === 'deleted'
            ? eraseAccount(account)
            : handleRevocation(account),
        );
      });
      setState({ session: { status: 'signedIn', account, lockStore } });
    };

    const storeAndStartSession = (
      auth: AuthResponse,
      { password }: Credentials,
    ): Promise<void> =>
      enqueueTask(async () => {
        await getAccount()?.close();
        await savePasswordVerifier(services, auth.userId, password);
        await keychain.writeSecret(SESSION_SECRET_NAME, JSON.stringify(auth));
        await startSession(auth, 'signIn');
      });

    const restoreSession = async (): Promise<void> => {
      try {
        const storedAuth = await keychain.readSecret(SESSION_SECRET_NAME);
        if (storedAuth === null) {
          setState({ session: { status: 'signedOut', reason: 'none' } });
        } else {
          await startSession(JSON.parse(storedAuth), 'keychain');
        }
      } catch (error) {
        setState({
          session: { status: 'failed', message: getUserMessage(error) },
        });
      }
    };

    const signOut = async (): Promise<void> => {
      const account = getAccount();
      if (account) {
        await deleteCredentials(account);
        // With no connection the token is only forgotten, and expires on the server.
        await requestLogout(account.api).catch(() => undefined);
        setState({ session: { status: 'signedOut', reason: 'none' } });
        await account.close();
        await account.clearSyncedData();
      }
    };

    const deleteAccount = async (deletion: AccountDeletion): Promise<void> => {
      const account = getAccount();
      if (account) {
        await requestAccountDeletion(account.api, deletion);
        await eraseAccount(account);
      }
    };

    const suspendSession = async (): Promise<void> => {
      const account = getAccount();
      setState({ session: { status: 'loading' } });
      await account?.close();
    };

    return {
      session: { status: 'loading' },
      restoreSession: () => enqueueTask(restoreSession),
      signUp: async credentials =>
        storeAndStartSession(
          await requestSignup(anonymousApi, credentials),
          credentials,
        ),
      signIn: async credentials =>
        storeAndStartSession(
          await requestLogin(anonymousApi, credentials),
          credentials,
        ),
      updatePasswordVerifier: newPassword =>
        enqueueTask(async () => {
          const account = getAccount();
          if (account) {
            await savePasswordVerifier(services, account.userId, newPassword);
          }
        }),
      signOut: () => enqueueTask(signOut),
      deleteAccount: deletion => enqueueTask(() => deleteAccount(deletion)),
      suspendSession: () => enqueueTask(suspendSession),
    };
  });
}

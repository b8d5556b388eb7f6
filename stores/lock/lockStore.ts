import { createStore, type StoreApi } from 'zustand/vanilla';
import {
  getRetryDelayMinutes,
  MAX_BIOMETRIC_FAILURE_COUNT,
  NO_PASSWORD_FAILURES,
} from '../../model/account/unlockAttempts';
import { UserFacingError } from '../../model/common/UserFacingError';
import type { BiometryType } from '../../services/device/Biometrics';
import type { Services } from '../../services/Services';
import { readLockSecret, updateLockSecret } from './lockSecret';

type LockStatus =
  'awaitingBiometrics' | 'awaitingPassword' | 'offered' | 'unlocked';

export interface LockState {
  status: LockStatus;
  biometryType: BiometryType | null;
  /** It belongs to this device and is never synced. */
  biometricOn: boolean;
  biometricFailureCount: number;
  unlockWithBiometrics(): Promise<void>;
  switchToPassword(): void;
  /** Needs no connection. Rejects with a UserFacingError if `password` is wrong or attempts are throttled. */
  unlockWithPassword(password: string): Promise<void>;
  /** Prompts first, which proves that the sensor works. A cancelled prompt changes nothing. */
  enableBiometrics(): Promise<void>;
  disableBiometrics(): Promise<void>;
}

export type LockStore = StoreApi<LockState>;

export type SessionSource = 'signIn' | 'keychain';

export async function savePasswordVerifier(
  { keychain, passwordHasher }: Services,
  userId: string,
  password: string,
): Promise<void> {
  await updateLockSecret(keychain, userId, {
    passwordVerifier: await passwordHasher.createVerifier(password),
    passwordFailures: NO_PASSWORD_FAILURES,
  });
}

async function assertPasswordCorrect(
  { keychain, passwordHasher, clock }: Services,
  userId: string,
  password: string,
): Promise<void> {
  const { passwordVerifier, passwordFailures } = await readLockSecret(
    keychain,
    userId,
  );
  const delayMinutes = getRetryDelayMinutes(passwordFailures, clock.getNow());
  if (delayMinutes > 0) {
    throw new UserFacingError(
      `Too many wrong passwords. Try again in ${delayMinutes} min.`,
    );
  }
  // The attempt is counted before it is checked, so closing the app during the check gains nothing.
  await updateLockSecret(keychain, userId, {
    passwordFailures: {
      count: passwordFailures.count + 1,
      lastFailedAt: clock.getNow(),
    },
  });
  if (
    passwordVerifier === null ||
    !(await passwordHasher.verifyPassword(password, passwordVerifier))
  ) {
    throw new UserFacingError('That password isn’t right.');
  }
}

function getInitialStatus(
  sessionSource: SessionSource,
  biometricOn: boolean | null,
  biometryType: BiometryType | null,
): LockStatus {
  // After a sign-in the user has just typed the password.
  if (biometricOn && sessionSource === 'keychain') {
    return biometryType ? 'awaitingBiometrics' : 'awaitingPassword';
  }
  return biometricOn === null && biometryType ? 'offered' : 'unlocked';
}

export async function openLockStore(
  services: Services,
  userId: string,
  sessionSource: SessionSource,
): Promise<LockStore> {
  const { biometrics, keychain } = services;
  const { biometricOn } = await readLockSecret(keychain, userId);
  const biometryType = await biometrics.getBiometryType();

  return createStore<LockState>((setState, getState) => {
    const completeUnlock = async (): Promise<void> => {
      await updateLockSecret(keychain, userId, {
        passwordFailures: NO_PASSWORD_FAILURES,
      });
      setState({ status: 'unlocked' });
    };

    const saveBiometricOn = async (isOn: boolean): Promise<void> => {
      await updateLockSecret(keychain, userId, { biometricOn: isOn });
      setState({ status: 'unlocked', biometricOn: isOn });
    };

    const switchToPassword = (): void =>
      setState({ status: 'awaitingPassword' });

    return {
      status: getInitialStatus(sessionSource, biometricOn, biometryType),
      biometryType,
      biometricOn: biometricOn ?? false,
      biometricFailureCount: 0,
      async unlockWithBiometrics() {
        const result = await biometrics.requestAuthentication('Unlock Gigtill');
        if (result === 'recognized') {
          await completeUnlock();
        } else if (result === 'failed') {
          const biometricFailureCount = getState().biometricFailureCount + 1;
          setState({ biometricFailureCount });
          if (biometricFailureCount >= MAX_BIOMETRIC_FAILURE_COUNT) {
            switchToPassword();
          }
        }
      },
      switchToPassword,
      async unlockWithPassword(password) {
        await assertPasswordCorrect(services, userId, password);
        await completeUnlock();
      },
      async enableBiometrics() {
        // The user can enroll in the system's settings while the app runs.
        if ((await biometrics.getBiometryType()) === null) {
          throw new UserFacingError(
            'Set up a fingerprint or face in your phone’s settings, and allow Gigtill to use it.',
          );
        }
        const result = await biometrics.requestAuthentication(
          'Turn on the Gigtill lock',
        );
        if (result === 'failed') {
          throw new UserFacingError(
            'Your phone didn’t recognize you. Try again.',
          );
        }
        if (result === 'recognized') {
          await saveBiometricOn(true);
        }
      },
      disableBiometrics: () => saveBiometricOn(false),
    };
  });
}

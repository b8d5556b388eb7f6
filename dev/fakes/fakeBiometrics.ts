import type {
  BiometricResult,
  Biometrics,
  BiometryType,
} from '../../services/device/Biometrics';
import type { KeyValueStorage } from '../../services/device/KeyValueStorage';
import { readJson, writeJson } from '../../services/storage/jsonStorage';
import {
  createChoiceControl,
  type ChoiceControl,
  type ControllableFake,
} from './FakeControl';

interface StoredChoiceControl<
  Value extends string,
> extends ChoiceControl<Value> {
  /** Resolves to the current value once the stored one is restored. */
  readValue(): Promise<Value>;
}

export interface FakeBiometrics extends Biometrics, ControllableFake {
  enrollment: ChoiceControl<BiometryType | 'not enrolled'>;
  result: ChoiceControl<BiometricResult>;
}

function createStoredChoiceControl<const Value extends string>(
  storage: KeyValueStorage,
  label: string,
  options: readonly Value[],
): StoredChoiceControl<Value> {
  const control = createChoiceControl(label, options);
  const restoration = readJson<Value>(storage, label).then(
    value => value && control.setValue(value),
  );
  return {
    ...control,
    setValue(value) {
      control.setValue(value);
      writeJson(storage, label, value);
    },
    readValue: () => restoration.then(control.getValue),
  };
}

/** The choices are kept in `storage`, because the preview shows the lock only after a page reload. */
export function createFakeBiometrics(storage: KeyValueStorage): FakeBiometrics {
  const enrollment = createStoredChoiceControl(storage, 'Biometrics', [
    'not enrolled',
    'FaceID',
    'TouchID',
    'Biometrics',
  ]);
  const result = createStoredChoiceControl(storage, 'Biometric prompt', [
    'recognized',
    'failed',
    'cancelled',
  ]);
  return {
    enrollment,
    result,
    controls: [enrollment, result],
    async getBiometryType() {
      const value = await enrollment.readValue();
      return value === 'not enrolled' ? null : value;
    },
    requestAuthentication: result.readValue,
  };
}

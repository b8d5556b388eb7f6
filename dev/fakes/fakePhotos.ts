import type { CameraFailure } from '../../services/device/CameraProps';
import type { KeyValueStorage } from '../../services/device/KeyValueStorage';
import type { PhotoDirectory, Photos } from '../../services/device/Photos';
import type { DeviceOptions } from './createFakeSyncServices';
import {
  createChoiceControl,
  type ChoiceControl,
  type ControllableFake,
} from './FakeControl';
import { RECEIPT_PHOTO_BASE64 } from './photos/receiptPhoto';

const LIBRARY_RESULTS = {
  receipt: RECEIPT_PHOTO_BASE64,
  cancelled: null,
  unsupported: btoa('GIF89a'),
};

export interface FakePhotos extends Photos, ControllableFake {
  cameraStatus: ChoiceControl<'granted' | CameraFailure>;
  libraryChoice: ChoiceControl<keyof typeof LIBRARY_RESULTS>;
}

function createFakeDirectory(storage: KeyValueStorage): PhotoDirectory {
  return {
    listIds: () => storage.getAllKeys(),
    readPhoto: async id => (await storage.getMany([id]))[id],
    writePhoto: (id, base64) => storage.setMany({ [id]: base64 }),
    deletePhoto: id => storage.removeMany([id]),
    deleteAllPhotos: async () => storage.removeMany(await storage.getAllKeys()),
  };
}

export function createFakePhotos({ openStorage }: DeviceOptions): FakePhotos {
  const cameraStatus = createChoiceControl('Camera', [
    'granted',
    'denied',
    'unavailable',
  ]);
  const libraryChoice = createChoiceControl('Photo library', [
    'receipt',
    'cancelled',
    'unsupported',
  ]);
  return {
    cameraStatus,
    libraryChoice,
    controls: [cameraStatus, libraryChoice],
    pickFromLibrary: async () => LIBRARY_RESULTS[libraryChoice.getValue()],
    openDirectory: (location, name) =>
      createFakeDirectory(openStorage(`fake-${location}-${name}`)),
  };
}

import { useRef, useState } from 'react';
import type {
  CameraFailure,
  CameraHandle,
  CameraProps,
} from '../../services/device/CameraProps';

interface CameraControl extends CameraHandle {
  /** The props of the Camera view. */
  cameraProps: CameraProps;
  failure: CameraFailure | null;
}

export function useCamera(): CameraControl {
  const ref = useRef<CameraHandle>(null);
  const [failure, setFailure] = useState<CameraFailure | null>(null);
  return {
    cameraProps: { ref, onFailure: setFailure },
    failure,
    async capturePhoto() {
      if (!ref.current) {
        throw new Error('No mounted Camera view has cameraProps');
      }
      return ref.current.capturePhoto();
    },
  };
}

import type { Ref } from 'react';

export interface CameraHandle {
  /** Resolves to a downscaled photo as base64. */
  capturePhoto(): Promise<string>;
}

export type CameraFailure = 'denied' | 'unavailable';

/** A viewfinder that fills its parent. It asks for permission when it is first rendered. */
export interface CameraProps {
  ref: Ref<CameraHandle>;
  /** Must keep its identity between renders. */
  onFailure(failure: CameraFailure): void;
}

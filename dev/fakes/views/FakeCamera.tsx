import { useEffect, useImperativeHandle, type ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';
import { useServices } from '../../../contexts/AppContext';
import { buildImageDataUri } from '../../../model/receipts/receiptImage';
import type { CameraProps } from '../../../services/device/CameraProps';
import type { FakePhotos } from '../fakePhotos';
import { RECEIPT_PHOTO_BASE64 } from '../photos/receiptPhoto';

/** A camera that always points at the same receipt. */
export function FakeCamera({ ref, onFailure }: CameraProps): ReactElement {
  const status = (useServices().photos as FakePhotos).cameraStatus.getValue();
  useImperativeHandle(ref, () => ({
    capturePhoto: async () => RECEIPT_PHOTO_BASE64,
  }));
  useEffect(() => {
    if (status !== 'granted') {
      onFailure(status);
    }
  }, [status, onFailure]);
  return (
    <Image
      source={{ uri: buildImageDataUri(RECEIPT_PHOTO_BASE64) }}
      resizeMode="contain"
      style={StyleSheet.absoluteFill}
    />
  );
}

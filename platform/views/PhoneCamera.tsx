import {
  Suspense,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
} from 'react';
import { AppState, Platform, StyleSheet } from 'react-native';
import { Camera, CameraType, type CameraApi } from 'react-native-camera-kit';
import type { CameraProps } from '../../services/device/CameraProps';
import { downscaleCapture } from '../downscaleCapture';
import { requestAndroidPermission } from '../requestAndroidPermission';

function Viewfinder({ ref, onFailure }: CameraProps): ReactElement {
  const cameraRef = useRef<CameraApi>(null);

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      if (!cameraRef.current) {
        throw new Error('cameraRef is null: the camera is not mounted');
      }
      const { uri } = await cameraRef.current.capture();
      return downscaleCapture(uri);
    },
  }));

  // On iOS the view prompts by itself and reports no denial. The app becomes active when the prompt closes.
  useEffect(() => {
    if (Platform.OS !== 'ios') {
      return undefined;
    }
    const checkPermission = async (): Promise<void> => {
      // Despite its type, the status is -1 until the user answers.
      const status =
        await cameraRef.current?.checkDeviceCameraAuthorizationStatus();
      if (status === false) {
        onFailure('denied');
      }
    };
    checkPermission();
    const subscription = AppState.addEventListener('change', checkPermission);
    return () => subscription.remove();
  }, [onFailure]);

  return (
    <Camera
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      cameraType={CameraType.Back}
      flashMode="auto"
      resizeMode="contain"
      onError={() => onFailure('unavailable')}
    />
  );
}

export function PhoneCamera({ ref, onFailure }: CameraProps): ReactElement {
  const [isAwaitingPermission, setIsAwaitingPermission] = useState(
    Platform.OS === 'android',
  );

  // On Android the view starts only if it has the permission when it mounts.
  useEffect(() => {
    if (Platform.OS === 'android') {
      requestAndroidPermission('CAMERA').then(
        isGranted =>
          isGranted ? setIsAwaitingPermission(false) : onFailure('denied'),
        () => onFailure('unavailable'),
      );
    }
  }, [onFailure]);

  // camera-kit exports a lazy component.
  return (
    <Suspense>
      {!isAwaitingPermission && <Viewfinder ref={ref} onFailure={onFailure} />}
    </Suspense>
  );
}

import ImageEditor from '@react-native-community/image-editor';
import { act, render } from '@testing-library/react-native';
import { createRef } from 'react';
import { Image, PermissionsAndroid, Platform } from 'react-native';
import { PhoneCamera } from '../../platform/views/PhoneCamera';
import type { CameraHandle } from '../../services/device/CameraProps';
import { files } from '../support/mockFileSystem';

const mockCameraApi = {
  capture: jest.fn(),
  checkDeviceCameraAuthorizationStatus: jest.fn(),
};

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../support/mockFileSystem'),
);
jest.mock('@react-native-community/image-editor', () => ({
  cropImage: jest.fn(),
}));
jest.mock('react-native-camera-kit', () => ({
  CameraType: { Back: 'back' },
  Camera({ ref }) {
    require('react').useImperativeHandle(ref, () => mockCameraApi);
    return null;
  },
}));

beforeEach(() => {
  jest.replaceProperty(Platform, 'OS', 'ios');
});

async function renderCamera() {
  const ref = createRef<CameraHandle>();
  const failures: string[] = [];
  render(
    <PhoneCamera ref={ref} onFailure={failure => failures.push(failure)} />,
  );
  // Flushes the permission check.
  await act(async () => undefined);
  return { ref, failures };
}

/** Captures a 12-megapixel portrait photo. */
async function capturePhoto() {
  files.set('/tmp/full.jpg', 'full').set('/tmp/small.jpg', 'small');
  mockCameraApi.capture.mockResolvedValue({ uri: 'file:///tmp/full.jpg' });
  jest
    .spyOn(Image, 'getSize')
    .mockResolvedValue({ width: 3_024, height: 4_032 });
  jest
    .mocked(ImageEditor.cropImage)
    .mockResolvedValue({ uri: 'file:///tmp/small.jpg', base64: '/9j/AAAA' });
  const { ref } = await renderCamera();
  return ref.current?.capturePhoto();
}

test('a captured photo is downscaled to 2,000 pixels on its long edge', async () => {
  expect(await capturePhoto()).toBe('/9j/AAAA');
  expect(ImageEditor.cropImage).toHaveBeenLastCalledWith(
    'file:///tmp/full.jpg',
    expect.objectContaining({ displaySize: { width: 1_500, height: 2_000 } }),
  );
});

test('a capture leaves no temporary file', async () => {
  await capturePhoto();

  expect([...files.keys()]).toEqual([]);
});

test.each([
  [true, []],
  [-1, []],
  [false, ['denied']],
])(
  'the iOS authorization status %p reports the failures %p',
  async (status, expectedFailures) => {
    mockCameraApi.checkDeviceCameraAuthorizationStatus.mockResolvedValue(
      status,
    );

    expect((await renderCamera()).failures).toEqual(expectedFailures);
  },
);

test.each([
  ['granted', []],
  ['denied', ['denied']],
  ['never_ask_again', ['denied']],
])(
  'the Android permission result %p reports the failures %p',
  async (result, expectedFailures) => {
    jest.replaceProperty(Platform, 'OS', 'android');
    jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue(result);

    expect((await renderCamera()).failures).toEqual(expectedFailures);
  },
);

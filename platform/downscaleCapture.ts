import ImageEditor from '@react-native-community/image-editor';
import { Image } from 'react-native';
import { deletePathIfExists } from './deletePathIfExists';
import { JPEG_QUALITY, MAX_PHOTO_EDGE_PIXELS } from './photoScaling';

/** Returns the camera's full-size file at `uri` as a downscaled base64 JPEG, and deletes the file. */
export async function downscaleCapture(uri: string): Promise<string> {
  // camera-kit reports the viewfinder's size on Android, and ignores EXIF rotation on iOS.
  const { width, height } = await Image.getSize(uri);
  const scale = Math.min(1, MAX_PHOTO_EDGE_PIXELS / Math.max(width, height));
  const result = await ImageEditor.cropImage(uri, {
    offset: { x: 0, y: 0 },
    size: { width, height },
    displaySize: {
      width: Math.round(width * scale),
      height: Math.round(height * scale),
    },
    format: 'jpeg',
    quality: JPEG_QUALITY,
    includeBase64: true,
  });
  await deletePathIfExists(uri);
  await deletePathIfExists(result.uri);
  return result.base64;
}

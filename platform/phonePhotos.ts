import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readdir,
  readFile,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { launchImageLibrary } from 'react-native-image-picker';
import { UserFacingError } from '../model/common/UserFacingError';
import type {
  PhotoDirectory,
  PhotoLocation,
  Photos,
} from '../services/device/Photos';
import { deletePathIfExists } from './deletePathIfExists';
import { JPEG_QUALITY, MAX_PHOTO_EDGE_PIXELS } from './photoScaling';

const PHOTO_EXTENSION = '.photo';

// iOS moves these directories when the app is updated, so no path is ever stored.
const ROOT_PATHS: Record<PhotoLocation, string> = {
  documents: DocumentDirectoryPath,
  cache: CachesDirectoryPath,
};

function openDirectory(location: PhotoLocation, name: string): PhotoDirectory {
  const directoryPath = `${ROOT_PATHS[location]}/${name}`;
  const getPath = (id: string): string =>
    `${directoryPath}/${id}${PHOTO_EXTENSION}`;
  return {
    async listIds() {
      const fileNames = (await exists(directoryPath))
        ? await readdir(directoryPath)
        : [];
      return fileNames
        .filter(fileName => fileName.endsWith(PHOTO_EXTENSION))
        .map(fileName => fileName.slice(0, -PHOTO_EXTENSION.length));
    },
    readPhoto: async id =>
      (await exists(getPath(id))) ? readFile(getPath(id), 'base64') : null,
    async writePhoto(id, base64) {
      const temporaryPath = `${getPath(id)}.tmp`;
      await mkdir(directoryPath);
      await writeFile(temporaryPath, base64, 'base64');
      // On iOS `moveFile` rejects an existing destination.
      await deletePathIfExists(getPath(id));
      await moveFile(temporaryPath, getPath(id));
    },
    deletePhoto: id => deletePathIfExists(getPath(id)),
    deleteAllPhotos: () => deletePathIfExists(directoryPath),
  };
}

async function pickFromLibrary(): Promise<string | null> {
  const { didCancel, assets } = await launchImageLibrary({
    mediaType: 'photo',
    maxWidth: MAX_PHOTO_EDGE_PIXELS,
    maxHeight: MAX_PHOTO_EDGE_PIXELS,
    quality: JPEG_QUALITY,
    includeBase64: true,
    // Makes iOS convert HEIC to JPEG.
    assetRepresentationMode: 'compatible',
  });
  if (didCancel) {
    return null;
  }
  const { base64, uri } = assets?.[0] ?? {};
  if (!base64 || !uri) {
    throw new UserFacingError('That photo couldn’t be opened. Try another.');
  }
  // `uri` is the picker's temporary copy, not the photo in the user's library.
  await deletePathIfExists(uri);
  return base64;
}

export const phonePhotos: Photos = { pickFromLibrary, openDirectory };

import {
  CachesDirectoryPath,
  mkdir,
  moveFile,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { generatePDF } from 'react-native-html-to-pdf';
import Share, { type ShareOptions } from 'react-native-share';
import { listDistinct } from '../model/common/collections';
import type { SharedDocument, Sharing } from '../services/device/Sharing';
import { deletePathIfExists } from './deletePathIfExists';

// Of the app's private directories, react-native-share's FileProvider on Android exposes only the cache.
const SHARED_DIRECTORY = `${CachesDirectoryPath}/shared-documents`;
const MAX_FILE_NAME_LENGTH = 80;

const MIME_TYPES: Record<SharedDocument['format'], string> = {
  pdf: 'application/pdf',
  csv: 'text/csv',
  json: 'application/json',
};

// In points. Only iOS reads `padding` and `bgColor`, whose default is beige. Android follows the page's CSS.
const LETTER_PAGE_OPTIONS = {
  width: 612,
  height: 792,
  padding: 54,
  bgColor: '#FFFFFF',
};

/** Reduces `name` to ASCII words joined by hyphens, which need no escaping in a path or a URL. */
function sanitizeFileName(name: string): string {
  const words = name
    .normalize('NFKD')
    .replace(/[^\s -~]/g, '')
    .match(/\w+/g);
  return words?.join('-').slice(0, MAX_FILE_NAME_LENGTH) ?? 'Document';
}

/** Writes a document to `SHARED_DIRECTORY`, and returns its path. */
async function writeDocument({
  name,
  format,
  content,
}: SharedDocument): Promise<string> {
  const path = `${SHARED_DIRECTORY}/${sanitizeFileName(name)}.${format}`;
  await deletePathIfExists(path);
  if (format === 'pdf') {
    // Android appends random digits to the library's `fileName`, so the file is renamed instead.
    const { filePath } = await generatePDF({
      html: content,
      ...LETTER_PAGE_OPTIONS,
    });
    await moveFile(filePath, path);
  } else {
    await writeFile(path, content, 'utf8');
  }
  return path;
}

async function openShareSheet(options: ShareOptions): Promise<boolean> {
  const { success } = await Share.open({ ...options, failOnCancel: false });
  return success;
}

export const phoneSharing: Sharing = {
  shareText: message => openShareSheet({ message }),
  async shareDocuments(documents) {
    await mkdir(SHARED_DIRECTORY);
    const urls: string[] = [];
    // The PDF converter handles one document at a time.
    for (const sharedDocument of documents) {
      urls.push(`file://${await writeDocument(sharedDocument)}`);
    }
    const mimeTypes = listDistinct(
      documents.map(({ format }) => MIME_TYPES[format]),
    );
    const type = mimeTypes.length === 1 ? mimeTypes[0] : '*/*';
    // On Android `urls` sends ACTION_SEND_MULTIPLE, which fewer apps accept.
    return openShareSheet(
      urls.length === 1 ? { url: urls[0], type } : { urls, type },
    );
  },
  deleteSharedFiles: () => deletePathIfExists(SHARED_DIRECTORY),
};

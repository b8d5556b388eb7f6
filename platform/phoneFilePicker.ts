import { readFile } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  pick,
  types,
} from '@react-native-documents/picker';
import type { FilePicker } from '../services/device/FilePicker';

// Android's file providers also report a CSV file as plain text or as an Excel sheet.
const CSV_FILE_TYPES = [types.csv, types.plainText, types.xls].flat();

/** iOS returns a percent-encoded file URL, where `readFile` expects a path. An Android content URI is used as is. */
function getReadablePath(uri: string): string {
  return uri.startsWith('file://') ? decodeURIComponent(uri) : uri;
}

export const phoneFilePicker: FilePicker = {
  async pickCsvFile() {
    try {
      const [{ uri, name, size }] = await pick({ type: CSV_FILE_TYPES });
      return {
        name: name ?? 'Your file',
        sizeBytes: size,
        readText: () => readFile(getReadablePath(uri), 'utf8'),
      };
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return null;
      }
      throw error;
    }
  },
};

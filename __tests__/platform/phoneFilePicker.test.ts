import { readFile } from '@dr.pogodin/react-native-fs';
import { pick } from '@react-native-documents/picker';
import { phoneFilePicker } from '../../platform/phoneFilePicker';

jest.mock('@dr.pogodin/react-native-fs', () => ({ readFile: jest.fn() }));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  types: {
    csv: ['text/csv', 'text/comma-separated-values'],
    plainText: 'text/plain',
    xls: 'application/vnd.ms-excel',
  },
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
}));

function rejectPick(code: string) {
  jest.mocked(pick).mockRejectedValue(Object.assign(new Error(code), { code }));
}

test.each([
  ['file:///tmp/Inbox/gig%20book.csv', 'file:///tmp/Inbox/gig book.csv'],
  [
    'content://downloads/document/msf%3A31',
    'content://downloads/document/msf%3A31',
  ],
])('the picked file %p is read from %p as UTF-8', async (uri, expectedPath) => {
  jest
    .mocked(pick)
    .mockResolvedValue([{ uri, name: 'gig book.csv', size: 120 }]);

  const file = await phoneFilePicker.pickCsvFile();
  await file?.readText();

  expect(readFile).toHaveBeenLastCalledWith(expectedPath, 'utf8');
});

test('a cancelled pick resolves to null', async () => {
  rejectPick('OPERATION_CANCELED');

  expect(await phoneFilePicker.pickCsvFile()).toBeNull();
});

test('any other failure of the picker rejects', async () => {
  rejectPick('UNABLE_TO_OPEN_FILE_TYPE');

  await expect(phoneFilePicker.pickCsvFile()).rejects.toThrow(
    'UNABLE_TO_OPEN_FILE_TYPE',
  );
});

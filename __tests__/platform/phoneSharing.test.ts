import { generatePDF } from 'react-native-html-to-pdf';
import Share from 'react-native-share';
import { phoneSharing } from '../../platform/phoneSharing';
import { files } from '../support/mockFileSystem';

jest.mock('@dr.pogodin/react-native-fs', () =>
  require('../support/mockFileSystem'),
);
jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const INVOICE = {
  name: 'Invoice 1001',
  format: 'pdf',
  content: '<p>Fee</p>',
} as const;
const ENTRIES = {
  name: 'Entries',
  format: 'csv',
  content: 'Date,Amount',
} as const;

beforeEach(() => {
  files.clear();
  jest.mocked(Share.open).mockResolvedValue({
    success: true,
    message: 'com.apple.UIKit.activity.Mail',
  });
  jest.mocked(generatePDF).mockImplementation(async ({ html }) => {
    files.set('/tmp/PDF_1234.pdf', `PDF of ${html}`);
    return { filePath: '/tmp/PDF_1234.pdf' };
  });
});

test('an HTML page is converted and shared as one PDF file', async () => {
  await phoneSharing.shareDocuments([INVOICE]);

  expect(files.get('/cache/shared-documents/Invoice-1001.pdf')).toBe(
    'PDF of <p>Fee</p>',
  );
  expect(Share.open).toHaveBeenLastCalledWith({
    url: 'file:///cache/shared-documents/Invoice-1001.pdf',
    type: 'application/pdf',
    failOnCancel: false,
  });
});

test('a PDF and a CSV open in one share sheet', async () => {
  await phoneSharing.shareDocuments([INVOICE, ENTRIES]);

  expect(Share.open).toHaveBeenLastCalledWith({
    urls: [
      'file:///cache/shared-documents/Invoice-1001.pdf',
      'file:///cache/shared-documents/Entries.csv',
    ],
    type: '*/*',
    failOnCancel: false,
  });
});

test('sharing a document again replaces its file', async () => {
  await phoneSharing.shareDocuments([INVOICE]);

  await phoneSharing.shareDocuments([{ ...INVOICE, content: '<p>Paid</p>' }]);

  expect(files.get('/cache/shared-documents/Invoice-1001.pdf')).toBe(
    'PDF of <p>Paid</p>',
  );
});

test.each([
  ['Café Señor', 'Cafe-Senor'],
  ['../AC/DC #1?', 'AC-DC-1'],
  ['🎸', 'Document'],
])(
  'the document name %p becomes the file name %p',
  async (name, expectedName) => {
    await phoneSharing.shareDocuments([{ ...ENTRIES, name }]);

    expect(files.get(`/cache/shared-documents/${expectedName}.csv`)).toBe(
      'Date,Amount',
    );
  },
);

test('a dismissed share sheet resolves to false', async () => {
  jest.mocked(Share.open).mockResolvedValue({
    dismissedAction: true,
    success: false,
    message: 'CANCELED',
  });

  expect(await phoneSharing.shareText('Hello')).toBe(false);
});

test('deleteSharedFiles leaves no file behind', async () => {
  await phoneSharing.shareDocuments([INVOICE, ENTRIES]);

  await phoneSharing.deleteSharedFiles();

  expect([...files.keys()]).toEqual([]);
});

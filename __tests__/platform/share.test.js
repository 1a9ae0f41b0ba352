import { FileSystem } from 'react-native-file-access';
import Share from 'react-native-share';
import { share } from '../../src/platform/share';

jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('react-native-file-access', () => ({
  Dirs: { CacheDir: '/cache' },
  FileSystem: { ls: jest.fn(), unlink: jest.fn(), writeFile: jest.fn() },
}));

const CSV_FILE = {
  baseName: 'donations',
  bytes: Uint8Array.of(0xef, 0xbb, 0xbf, 0x41),
};

beforeEach(() => jest.clearAllMocks());

test('writes a CSV to the cache directory with its byte order mark', async () => {
  await share.shareCsv(CSV_FILE);

  expect(FileSystem.writeFile).toHaveBeenCalledWith(
    '/cache/donations.csv',
    '77u/QQ==',
    'base64',
  );
});

test('passes the CSV file to the share sheet', async () => {
  await share.shareCsv(CSV_FILE);

  expect(Share.open).toHaveBeenCalledWith(
    expect.objectContaining({
      url: 'file:///cache/donations.csv',
      type: 'text/csv',
    }),
  );
});

test('deletes only the CSV files in the cache directory', async () => {
  FileSystem.ls.mockResolvedValue(['donations.csv', 'http-cache']);

  await share.deleteSharedFiles();

  expect(FileSystem.unlink.mock.calls).toEqual([['/cache/donations.csv']]);
});

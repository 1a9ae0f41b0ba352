import Share from 'react-native-share';
import { share } from '../../src/platform/share';

jest.mock('react-native-share', () => ({ open: jest.fn() }));

test('passes a CSV to the share sheet as a named data URL', async () => {
  await share.shareCsv({
    baseName: 'donations',
    bytes: Uint8Array.of(0xef, 0xbb, 0xbf, 0x41),
  });

  expect(Share.open).toHaveBeenCalledWith(
    expect.objectContaining({
      url: 'data:text/csv;base64,77u/QQ==',
      filename: 'donations',
      filenames: ['donations.csv'],
    }),
  );
});

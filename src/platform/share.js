import { base64 } from '@scure/base';
import Share from 'react-native-share';

/** Dismissing the share sheet resolves; only a failure to open it rejects. */
export const share = {
  shareText: message => Share.open({ message, failOnCancel: false }),

  shareCsv: ({ baseName, bytes }) =>
    Share.open({
      url: `data:text/csv;base64,${base64.encode(bytes)}`,
      type: 'text/csv',
      // Android appends the extension to `filename`; iOS uses `filenames` as given.
      filename: baseName,
      filenames: [`${baseName}.csv`],
      // The library's FileProvider exposes the internal cache directory, not the external one.
      useInternalStorage: true,
      failOnCancel: false,
    }),
};

import { base64 } from '@scure/base';
import { Dirs, FileSystem } from 'react-native-file-access';
import Share from 'react-native-share';

const getCachePath = fileName => `${Dirs.CacheDir}/${fileName}`;

/** Dismissing the share sheet resolves; only a failure to open it rejects. */
export const share = {
  shareText: message => Share.open({ message, failOnCancel: false }),

  /** The file stays until sign-out, because Android's receiving app reads it after `open` resolves. */
  shareCsv: async ({ baseName, bytes }) => {
    const path = getCachePath(`${baseName}.csv`);
    await FileSystem.writeFile(path, base64.encode(bytes), 'base64');
    await Share.open({
      url: `file://${path}`,
      type: 'text/csv',
      failOnCancel: false,
    });
  },

  deleteSharedFiles: async () => {
    const fileNames = await FileSystem.ls(Dirs.CacheDir);
    await Promise.all(
      fileNames
        .filter(fileName => fileName.endsWith('.csv'))
        .map(fileName => FileSystem.unlink(getCachePath(fileName))),
    );
  },
};

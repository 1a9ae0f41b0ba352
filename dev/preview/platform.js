import { openNotificationStream } from '../../src/services/push/stream';
import { createFakePlatform } from '../fakes';
import { createFakePermissions } from '../fakes/permissions';
import { createFakePushService } from '../fakes/push';
import { IframeWebView } from './IframeWebView';
import { PreviewMapView } from './PreviewMapView';

const apiUrl = window.location.origin;
const searchParams = new URLSearchParams(window.location.search);

const downloadFile = async (fileName, content) => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content]));
  link.download = fileName;
  link.click();
};

/** The `location` and `push` query parameters set the initial status of those permissions. */
export const platform = createFakePlatform({
  apiUrl,
  permissions: createFakePermissions({
    location: searchParams.get('location') ?? undefined,
  }),
  push: createFakePushService({
    permission: searchParams.get('push') ?? undefined,
    openStream: options => openNotificationStream({ apiUrl, ...options }),
  }),
  share: {
    shareText: message => downloadFile('shared-message.txt', message),
    shareCsv: ({ baseName, bytes }) => downloadFile(`${baseName}.csv`, bytes),
    deleteSharedFiles: async () => {},
  },
  MapView: PreviewMapView,
  WebView: IframeWebView,
});

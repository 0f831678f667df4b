import {Platform} from 'react-native';
import {createApiClient} from '../../js/api/client';
import {createFakeBackupFiles} from './fakeBackupFiles';
import {FakeDatePicker} from './FakeDatePicker';
import {createFakeFiles} from './fakeFiles';
import {createFakeKeyStore} from './fakeKeyStore';
import {createFakeKeyValueStore} from './fakeKeyValueStore';
import {createFakeNetwork} from './fakeNetwork';
import {createFakeNotifications} from './fakeNotifications';
import {createFakeServer} from './fakeServer';

/** Returns the services of one phone, and the fake `server` behind its API client. */
export function createFakeServices({localeTag = 'en-GB', uses24HourClock = true, fontScale = 1} = {}) {
  const server = createFakeServer();
  return {
    files: createFakeFiles({platform: Platform.OS}),
    keyStore: createFakeKeyStore(),
    keyValueStore: createFakeKeyValueStore(),
    notifications: createFakeNotifications(),
    pdfRenderer: {renderPdf: jest.fn(async ({fileName}) => `/cache/shared/${fileName}.pdf`)},
    pdfViewer: {openPdf: jest.fn(async () => {})},
    mailComposer: {composeMail: jest.fn(async () => 'opened')},
    fileSharing: {shareFile: jest.fn(async () => {}), deleteSharedFiles: jest.fn(async () => {})},
    backupFiles: createFakeBackupFiles(),
    network: createFakeNetwork(server),
    device: {
      getAppVersion: () => '1.0.0',
      getOsName: () => (Platform.OS === 'ios' ? 'iOS' : 'Android'),
      getLocaleTags: () => [localeTag],
      uses24HourClock: () => uses24HourClock,
      useFontScale: () => fontScale,
    },
    api: createApiClient({baseURL: 'https://api.example.com', adapter: server.adapter}),
    DatePicker: FakeDatePicker,
    server,
  };
}

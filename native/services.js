import {createApiClient} from '../js/api/client';
import {backupFiles} from './backupFiles';
import {DatePicker} from './datePicker/DatePicker';
import {device} from './device';
import {files} from './files';
import {fileSharing} from './fileSharing';
import {keyStore} from './keyStore';
import {keyValueStore} from './keyValueStore';
import {mailComposer} from './mailComposer';
import {createNetwork} from './network';
import {createNotifications} from './notifications';
import {createPdfRenderer} from './pdfRenderer';
import {pdfViewer} from './pdfViewer';

// The system's default values would disclose the OS version and the user's languages.
const ANONYMOUS_HEADERS = {'User-Agent': 'Milli', 'Accept-Language': '*'};

export function createServices({apiUrl}) {
  return {
    api: createApiClient({baseURL: apiUrl, headers: ANONYMOUS_HEADERS}),
    backupFiles,
    DatePicker,
    device,
    files,
    fileSharing,
    keyStore,
    keyValueStore,
    mailComposer,
    network: createNetwork(),
    notifications: createNotifications(),
    pdfRenderer: createPdfRenderer(),
    pdfViewer,
  };
}

import {backupFiles} from './backupFiles';
import {DatePicker} from './DatePicker';
import {device} from './device';
import {api, network} from './network';
import {notifications} from './notifications';
import {fileSharing, mailComposer, pdfRenderer, pdfViewer} from './sharing';
import {files, keyStore, keyValueStore} from './storage';

/** Browser counterparts of the adapters in native/. */
export const standIns = {
  files,
  keyStore,
  keyValueStore,
  notifications,
  pdfRenderer,
  pdfViewer,
  mailComposer,
  fileSharing,
  backupFiles,
  network,
  device,
  api,
  DatePicker,
};

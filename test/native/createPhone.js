import {randomBytes} from 'node:crypto';
import {Platform} from 'react-native';

import {version} from '../../package.json';
import {createAsyncStorage} from './asyncStorage';
import {createBlobUtil} from './blobUtil';
import {createDisk} from './disk';
import {createDocumentPicker} from './documentPicker';
import {createEncryptedStorage} from './encryptedStorage';
import {createFileSystemModule} from './fileSystemModule';
import {createHtmlToPdf} from './htmlToPdf';
import {createLocalize} from './localize';
import {createMail} from './mail';
import {createNetInfo} from './netInfo';
import {createNotifee} from './notifee';
import {createPickerDialog} from './pickerDialog';
import {createShare} from './share';

function getNativeModules(phone) {
  return {
    HtmlToPdf: phone.htmlToPdf.nativeModule,
    NotifeeApiModule: phone.notifee.nativeModule,
    ReactNativeBlobUtil: phone.blobUtil.nativeModule,
    ReactNativeFs: createFileSystemModule(phone),
    RNAsyncStorage: phone.asyncStorage.nativeModule,
    RNCDatePicker: phone.dateDialog.nativeModule,
    RNCMaterialDatePicker: {},
    RNCMaterialTimePicker: {},
    RNCNetInfo: phone.netInfo.nativeModule,
    RNCTimePicker: phone.timeDialog.nativeModule,
    RNDeviceInfo: {appVersion: version, addListener() {}, removeListeners() {}},
    RNDocumentPicker: phone.documentPicker.nativeModule,
    RNEncryptedStorage: phone.encryptedStorage.nativeModule,
    RNGetRandomValues: {getRandomBase64: (byteCount) => randomBytes(byteCount).toString('base64')},
    RNLocalize: phone.localize.nativeModule,
    RNMail: phone.mail.nativeModule,
    RNShare: phone.share.nativeModule,
  };
}

/**
 * Doubles of every native module that the app links, for the platform of the running Jest project. Only the native
 * side is replaced: each library's own JavaScript runs. A double's properties are its state and its failure settings.
 */
export function createPhone() {
  const headlessTaskProviders = new Map();
  const system = {
    platform: Platform.OS,
    disk: createDisk(Platform.OS),
    emitEvent: (eventName, event) => require('react-native').DeviceEventEmitter.emit(eventName, event),
    runHeadlessTask(taskName, event) {
      const runTask = headlessTaskProviders.get(taskName)();
      return runTask(event);
    },
  };

  const phone = {
    platform: system.platform,
    disk: system.disk,
    asyncStorage: createAsyncStorage(system),
    blobUtil: createBlobUtil(system),
    dateDialog: createPickerDialog('date'),
    documentPicker: createDocumentPicker(system),
    encryptedStorage: createEncryptedStorage(system),
    htmlToPdf: createHtmlToPdf(system),
    localize: createLocalize(),
    mail: createMail(system),
    netInfo: createNetInfo(system),
    notifee: createNotifee(system),
    share: createShare(system),
    timeDialog: createPickerDialog('time'),

    /**
     * Starts or restarts the app's process: the module registry is emptied and the phone's state is kept.
     * Load the code under test, and '@testing-library/react-native/pure', with `require` after each call.
     */
    startProcess() {
      jest.resetModules();
      // Without this hook, react-native-get-random-values assumes a remote debugger and uses Math.random.
      global.nativeCallSyncHook = jest.fn();
      const {AppRegistry, NativeModules} = require('react-native');
      Object.assign(NativeModules, getNativeModules(phone));
      headlessTaskProviders.clear();
      jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation((taskName, getTask) => {
        headlessTaskProviders.set(taskName, getTask);
      });
    },

    /** Starts a process, runs index.js, and returns the root component that it registers. */
    launchApp() {
      phone.startProcess();
      const registerComponent = jest.spyOn(require('react-native').AppRegistry, 'registerComponent');
      require('../../index');
      const [, getRootComponent] = registerComponent.mock.lastCall;
      return getRootComponent();
    },
  };
  return phone;
}

import {createNativeError} from './createNativeError';

/** The document viewer of react-native-blob-util. */
export function createBlobUtil({platform, disk}) {
  const blobUtil = {openedPaths: [], hasAndroidPdfViewer: true};

  async function presentPreview(uri) {
    // The library percent-encodes `uri` itself.
    const path = uri.replace('file://', '');
    if (!disk.hasPath(path)) {
      throw createNativeError('EINVAL', 'document is not supported');
    }
    blobUtil.openedPaths.push(path);
    return [null];
  }

  async function actionViewIntent(path, mimeType, chooserTitle) {
    if (!disk.isProviderPath(path)) {
      throw createNativeError('EUNSPECIFIED', `Failed to find configured root that contains ${path}`);
    }
    if (blobUtil.hasAndroidPdfViewer && mimeType === 'application/pdf') {
      blobUtil.openedPaths.push(path);
    } else if (chooserTitle === null) {
      throw createNativeError('ENOAPP', `No app installed for ${mimeType}`);
    }
    return true;
  }

  blobUtil.nativeModule = {
    getConstants: () => ({DocumentDir: disk.documentDirectory, CacheDir: disk.cacheDirectory}),
    // The library checks for these two methods on import.
    fetchBlob() {},
    fetchBlobForm() {},
    addListener() {},
    removeListeners() {},
    ...(platform === 'ios' ? {presentPreview} : {actionViewIntent}),
  };
  return blobUtil;
}

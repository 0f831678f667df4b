import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';

import {ServiceError} from '../js/domain/errors';

/** Resolves when the viewer opens, not when it closes. */
async function openPdf(path) {
  try {
    if (Platform.OS === 'android') {
      // With a chooser title, Android would not report a missing viewer.
      await BlobUtil.android.actionViewIntent(path, 'application/pdf');
    } else {
      await BlobUtil.ios.presentPreview(path);
    }
  } catch (error) {
    throw new ServiceError(error.code === 'ENOAPP' ? 'no_pdf_viewer' : 'pdf_failed', error.message, {cause: error});
  }
}

export const pdfViewer = {openPdf};

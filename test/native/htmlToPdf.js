import {randomUUID} from 'node:crypto';

import {createNativeError} from './createNativeError';

/** react-native-html-to-pdf. The file that it writes holds a PDF header followed by the HTML. */
export function createHtmlToPdf({platform, disk}) {
  const htmlToPdf = {conversions: [], shouldFailLoading: false};
  let activeOptions = null;

  function writePdf({html, fileName = randomUUID()}) {
    const filePath = `${disk.temporaryDirectory}/${fileName}.pdf`;
    // iOS ignores the result of the write.
    if (platform === 'android' || !disk.isFull) {
      disk.writeFile(filePath, `%PDF-1.4\n${html}`);
    }
    return {filePath, base64: '', numberOfPages: '1'};
  }

  async function convertOnIos(options) {
    activeOptions = options;
    // The document loads asynchronously.
    await Promise.resolve();
    const wasReplaced = activeOptions !== options;
    if (wasReplaced || htmlToPdf.shouldFailLoading) {
      return new Promise(() => {});
    }
    return writePdf(options);
  }

  async function convertOnAndroid(options) {
    if (activeOptions) {
      throw createNativeError('CONVERSION_IN_PROGRESS', 'Another PDF conversion is currently in progress');
    }
    activeOptions = options;
    await Promise.resolve();
    activeOptions = null;
    if (htmlToPdf.shouldFailLoading) {
      throw createNativeError('WEBVIEW_ERROR', 'WebView error');
    }
    return writePdf(options);
  }

  htmlToPdf.nativeModule = {
    convert(options) {
      htmlToPdf.conversions.push(options);
      return platform === 'ios' ? convertOnIos(options) : convertOnAndroid(options);
    },
  };
  return htmlToPdf;
}

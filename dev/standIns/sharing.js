import {showSystemDialog} from '../preview/SystemDialog';
import {addCachedFile, cacheDirectory, getCachedFile} from './cacheDirectory';
import {rethrowWithCode} from './serviceErrors';

async function fetchPdf(html) {
  const response = await fetch('/pdf', {method: 'POST', headers: {'Content-Type': 'text/html'}, body: html});
  if (!response.ok) {
    throw new Error(`POST /pdf returned status ${response.status}: ${await response.text()}`);
  }
  return response.blob();
}

export const pdfRenderer = {
  async renderPdf({html, fileName}) {
    const pdf = await fetchPdf(html).catch(rethrowWithCode('pdf_failed'));
    return addCachedFile(new File([pdf], `${fileName}.pdf`, {type: 'application/pdf'}));
  },
};

export const pdfViewer = {
  async openPdf(path) {
    showSystemDialog({title: 'PDF viewer', file: getCachedFile(path, 'pdf_failed'), isEmbedded: true});
  },
};

export const mailComposer = {
  async composeMail({subject, body, recipients, attachmentPath}) {
    showSystemDialog({
      title: 'Mail composer',
      fields: {To: recipients.join(', ') || 'No recipient', Subject: subject, Message: body},
      file: getCachedFile(attachmentPath, 'mail_failed'),
    });
    return 'opened';
  },
};

export const fileSharing = {
  async shareFile({path, mimeType}) {
    showSystemDialog({title: 'Share sheet', fields: {Type: mimeType}, file: getCachedFile(path, 'share_failed')});
  },
  async deleteSharedFiles() {
    cacheDirectory.clear();
  },
};

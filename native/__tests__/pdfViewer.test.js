import {createPhone} from '../../test/native/createPhone';
import {itOnAndroid} from '../../test/native/platformTests';

let phone;
let pdfViewer;
let path;

beforeEach(async () => {
  phone = createPhone();
  phone.startProcess();
  pdfViewer = require('../pdfViewer').pdfViewer;
  const pdfRenderer = require('../pdfRenderer').createPdfRenderer();
  path = await pdfRenderer.renderPdf({html: '<p>85 mL</p>', fileName: 'Bericht März #1'});
});

describe('openPdf', () => {
  it('should open a PDF whose name has spaces and umlauts', async () => {
    await pdfViewer.openPdf(path);

    expect(phone.blobUtil.openedPaths).toEqual([path]);
  });

  itOnAndroid('should reject with no_pdf_viewer when no app opens PDFs', async () => {
    phone.blobUtil.hasAndroidPdfViewer = false;

    await expect(pdfViewer.openPdf(path)).rejects.toMatchObject({code: 'no_pdf_viewer'});
  });

  it('should reject with pdf_failed for a path that cannot be opened', async () => {
    const missingPath = `${phone.disk.documentDirectory}/missing.pdf`;

    await expect(pdfViewer.openPdf(missingPath)).rejects.toMatchObject({code: 'pdf_failed'});
  });
});

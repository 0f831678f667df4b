import {createPhone} from '../../test/native/createPhone';

const REPORT = {html: '<p>85 mL</p>', fileName: 'Milli Bericht März'};

let phone;
let pdfRenderer;

beforeEach(() => {
  phone = createPhone();
  phone.startProcess();
  jest.useFakeTimers();
  pdfRenderer = require('../pdfRenderer').createPdfRenderer();
});

async function renderUnloadableDocument() {
  phone.htmlToPdf.shouldFailLoading = true;
  const [result] = await Promise.allSettled([pdfRenderer.renderPdf(REPORT), jest.runAllTimersAsync()]);
  phone.htmlToPdf.shouldFailLoading = false;
  return result;
}

describe('renderPdf', () => {
  it('should put the named PDF below the shared directory', async () => {
    const path = await pdfRenderer.renderPdf(REPORT);

    expect(path).toMatch(new RegExp(`^${phone.disk.cacheDirectory}/shared/.+/Milli Bericht März\\.pdf$`));
  });

  it('should leave no second copy', async () => {
    const path = await pdfRenderer.renderPdf(REPORT);

    expect([...phone.disk.files.keys()]).toEqual([path]);
  });

  it('should request a white A4 page', async () => {
    await pdfRenderer.renderPdf(REPORT);

    expect(phone.htmlToPdf.conversions).toMatchObject([{width: 595, height: 842, padding: 36, bgColor: '#FFFFFF'}]);
  });

  it('should not overwrite an earlier PDF with the same name', async () => {
    const firstPath = await pdfRenderer.renderPdf(REPORT);
    await pdfRenderer.renderPdf({...REPORT, html: '<p>12 mL</p>'});

    expect(phone.disk.readFile(firstPath).toString()).toContain('85 mL');
  });

  it('should give each concurrent call its own document', async () => {
    const paths = await Promise.all(['first', 'second'].map((html) => pdfRenderer.renderPdf({...REPORT, html})));

    const contents = paths.map((path) => phone.disk.readFile(path).toString());
    expect(contents).toEqual([expect.stringContaining('first'), expect.stringContaining('second')]);
  });

  it('should reject when the document fails to load', async () => {
    expect(await renderUnloadableDocument()).toMatchObject({status: 'rejected', reason: {code: 'pdf_failed'}});
  });

  it('should render again after a load failure', async () => {
    await renderUnloadableDocument();
    const path = await pdfRenderer.renderPdf(REPORT);

    expect(phone.disk.readFile(path).toString()).toContain('85 mL');
  });

  it('should reject when the disk is full', async () => {
    phone.disk.isFull = true;

    await expect(pdfRenderer.renderPdf(REPORT)).rejects.toMatchObject({code: 'pdf_failed'});
  });

  it('should delete the plaintext file when it cannot be moved', async () => {
    await expect(pdfRenderer.renderPdf({...REPORT, fileName: '1/2027'})).rejects.toMatchObject({code: 'pdf_failed'});

    expect(phone.disk.files.size).toBe(0);
  });
});

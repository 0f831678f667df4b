import {createPhone} from '../../test/native/createPhone';
import {itOnIos} from '../../test/native/platformTests';

let phone;
let mailComposer;
let path;

beforeEach(async () => {
  phone = createPhone();
  phone.startProcess();
  mailComposer = require('../mailComposer').mailComposer;
  const pdfRenderer = require('../pdfRenderer').createPdfRenderer();
  path = await pdfRenderer.renderPdf({html: '<p>85 mL</p>', fileName: 'Bericht März #1'});
});

function composeMail(attachmentPath = path) {
  return mailComposer.composeMail({subject: 'Report', body: 'Attached', recipients: [], attachmentPath});
}

describe('composeMail', () => {
  it('should resolve opened when the composer opens', async () => {
    expect(await composeMail()).toBe('opened');
  });

  it('should fill in the subject and body and no recipient', async () => {
    await composeMail();

    expect(phone.mail.drafts).toMatchObject([{subject: 'Report', body: 'Attached', recipients: []}]);
  });

  it('should attach the PDF under its name with the extension', async () => {
    await composeMail();

    expect(phone.mail.drafts[0].attachments).toEqual([{path, name: 'Bericht März #1.pdf'}]);
  });

  it('should resolve unavailable without a mail account', async () => {
    phone.mail.hasMailAccount = false;

    expect(await composeMail()).toBe('unavailable');
  });

  it('should reject for a file that cannot be attached', async () => {
    const missingPath = `${phone.disk.documentDirectory}/missing.pdf`;

    await expect(composeMail(missingPath)).rejects.toMatchObject({code: 'mail_failed'});
  });

  itOnIos('should resolve opened when the user cancels', async () => {
    phone.mail.iosResult = 'cancelled';

    expect(await composeMail()).toBe('opened');
  });

  itOnIos('should reject when sending fails', async () => {
    phone.mail.iosResult = 'failed';

    await expect(composeMail()).rejects.toMatchObject({code: 'mail_failed'});
  });
});

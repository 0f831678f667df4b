import {createPhone} from '../../test/native/createPhone';
import {USER_DIRECTORY} from '../../test/native/documentPicker';

let phone;
let fileSharing;
let path;

beforeEach(async () => {
  phone = createPhone();
  phone.startProcess();
  fileSharing = require('../fileSharing').fileSharing;
  const pdfRenderer = require('../pdfRenderer').createPdfRenderer();
  path = await pdfRenderer.renderPdf({html: '<p>85 mL</p>', fileName: 'Bericht März #1'});
});

describe('shareFile', () => {
  it('should share a file whose name needs percent-encoding', async () => {
    await fileSharing.shareFile({path, mimeType: 'application/pdf'});

    expect(phone.share.sharedPaths).toEqual([path]);
  });

  it('should resolve when the user cancels', async () => {
    phone.share.result = 'cancelled';

    await expect(fileSharing.shareFile({path, mimeType: 'application/pdf'})).resolves.toBeUndefined();
  });

  it('should reject when sharing fails', async () => {
    phone.share.result = 'failed';

    await expect(fileSharing.shareFile({path, mimeType: 'application/pdf'})).rejects.toHaveProperty(
      'code',
      'share_failed',
    );
  });
});

describe('deleteSharedFiles', () => {
  it('should delete rendered PDFs', async () => {
    await fileSharing.deleteSharedFiles();

    expect(phone.disk.files.size).toBe(0);
  });

  it('should delete the PDF of an interrupted render', async () => {
    await phone.htmlToPdf.nativeModule.convert({html: '<p>85 mL</p>'});
    await fileSharing.deleteSharedFiles();

    expect(phone.disk.files.size).toBe(0);
  });

  it("should delete every backup copy and keep the user's original", async () => {
    const {backupFiles} = require('../backupFiles');
    const originalPath = `${USER_DIRECTORY}/diary.milli`;
    phone.disk.writeFile(originalPath, 'backup');
    phone.documentPicker.selectedPath = originalPath;
    await backupFiles.createTemporaryFile('export.milli');
    await backupFiles.pickFile({maxSizeBytes: 100});
    await phone.documentPicker.nativeModule.pick({mode: 'import'});

    await fileSharing.deleteSharedFiles();

    expect([...phone.disk.files.keys()]).toEqual([originalPath]);
  });

  it("should keep other libraries' cache files", async () => {
    const otherPath = `${phone.disk.cacheDirectory}/font-cache`;
    phone.disk.writeFile(otherPath, 'glyphs');
    await fileSharing.deleteSharedFiles();

    expect([...phone.disk.files.keys()]).toEqual([otherPath]);
  });

  it('should resolve when nothing is left to delete', async () => {
    await fileSharing.deleteSharedFiles();

    await expect(fileSharing.deleteSharedFiles()).resolves.toBeUndefined();
  });

  it('should reject if a PDF remains', async () => {
    phone.disk.readOnlyPaths.add(path);

    await expect(fileSharing.deleteSharedFiles()).rejects.toMatchObject({code: 'delete_failed'});
  });
});

import {createPhone} from '../../test/native/createPhone';
import {USER_DIRECTORY} from '../../test/native/documentPicker';
import {itOnAndroid} from '../../test/native/platformTests';

const FILE_NAME = 'Sicherung März #1.milli';
const USER_PATH = `${USER_DIRECTORY}/${FILE_NAME}`;

let phone;
let backupFiles;

beforeEach(() => {
  phone = createPhone();
  phone.startProcess();
  backupFiles = require('../backupFiles').backupFiles;
});

async function createBackup(text) {
  const path = await backupFiles.createTemporaryFile(FILE_NAME);
  await backupFiles.appendText(path, text);
  return path;
}

async function saveBackup() {
  return backupFiles.saveFile({path: await createBackup('backup'), fileName: FILE_NAME});
}

function pickUserFile(content) {
  phone.disk.writeFile(USER_PATH, content);
  phone.documentPicker.selectedPath = USER_PATH;
  return backupFiles.pickFile({maxSizeBytes: 10});
}

describe('createTemporaryFile', () => {
  it('should create an empty file when the name was used before', async () => {
    await createBackup('earlier');
    const path = await backupFiles.createTemporaryFile(FILE_NAME);

    expect(phone.disk.readFile(path)).toHaveLength(0);
  });

  it('should reject with disk_full when the disk is full', async () => {
    phone.disk.isFull = true;

    await expect(backupFiles.createTemporaryFile(FILE_NAME)).rejects.toMatchObject({code: 'disk_full'});
  });
});

describe('appendText', () => {
  it('should append in call order', async () => {
    const path = await createBackup('first\n');
    await backupFiles.appendText(path, 'second\n');

    expect(phone.disk.readFile(path).toString()).toBe('first\nsecond\n');
  });

  it('should reject with disk_full when the disk is full', async () => {
    const path = await createBackup('first');
    phone.disk.isFull = true;

    await expect(backupFiles.appendText(path, 'second')).rejects.toMatchObject({code: 'disk_full'});
  });

  it('should reject with write_failed for any other failure', async () => {
    const path = await createBackup('first');
    phone.disk.readOnlyPaths.add(path);

    await expect(backupFiles.appendText(path, 'second')).rejects.toMatchObject({code: 'write_failed'});
  });
});

describe('saveFile', () => {
  it("should copy the file to the user's destination", async () => {
    expect(await saveBackup()).toBe('saved');
    expect(phone.disk.readFile(USER_PATH).toString()).toBe('backup');
  });

  it('should resolve cancelled when the user cancels', async () => {
    phone.documentPicker.shouldCancel = true;

    expect(await saveBackup()).toBe('cancelled');
  });

  it('should reject when the destination is not writable', async () => {
    phone.disk.readOnlyPaths.add(USER_PATH);

    await expect(saveBackup()).rejects.toMatchObject({code: 'write_failed'});
  });

  itOnAndroid('should reject when the result carries an error', async () => {
    phone.documentPicker.saveError = 'No output stream found for destination file';

    await expect(saveBackup()).rejects.toMatchObject({code: 'write_failed'});
  });
});

describe('pickFile', () => {
  it('should return a copy of a file of exactly maxSizeBytes', async () => {
    const {path, sizeBytes} = await pickUserFile('0123456789');

    expect(sizeBytes).toBe(10);
    expect(phone.disk.readFile(path).toString()).toBe('0123456789');
  });

  it('should return an empty file', async () => {
    expect(await pickUserFile('')).toMatchObject({sizeBytes: 0});
  });

  it('should return null when the user cancels', async () => {
    phone.documentPicker.shouldCancel = true;

    expect(await pickUserFile('backup')).toBeNull();
  });

  it('should not copy a file above maxSizeBytes', async () => {
    const keepLocalCopy = jest.spyOn(phone.documentPicker.nativeModule, 'keepLocalCopy');

    await expect(pickUserFile('x'.repeat(11))).rejects.toMatchObject({code: 'backup_too_large'});
    expect(keepLocalCopy).not.toHaveBeenCalled();
  });

  it.each([true, false])('should keep no copy of an oversized file when shouldReportSize is %s', async (value) => {
    phone.documentPicker.shouldReportSize = value;

    await expect(pickUserFile('x'.repeat(11))).rejects.toMatchObject({code: 'backup_too_large'});
    expect([...phone.disk.files.keys()]).toEqual([USER_PATH]);
  });

  it('should reject for an unreadable file', async () => {
    phone.disk.unreadablePaths.add(USER_PATH);

    await expect(pickUserFile('backup')).rejects.toMatchObject({code: 'read_failed'});
  });
});

describe('readChunk', () => {
  it('should return the requested bytes as base64', async () => {
    const {path} = await pickUserFile('0123456789');

    expect(await backupFiles.readChunk(path, {offset: 2, length: 3})).toBe(btoa('234'));
  });

  it('should stop at the end of the file', async () => {
    const {path} = await pickUserFile('0123456789');

    expect(await backupFiles.readChunk(path, {offset: 8, length: 5})).toBe(btoa('89'));
  });

  it('should reject when the system has purged the copy', async () => {
    const {path} = await pickUserFile('backup');
    phone.disk.deletePath(path);

    await expect(backupFiles.readChunk(path, {offset: 0, length: 1})).rejects.toMatchObject({code: 'read_failed'});
  });
});

describe('deleteTemporaryFile', () => {
  it('should delete a created file', async () => {
    await backupFiles.deleteTemporaryFile(await createBackup('backup'));

    expect(phone.disk.files.size).toBe(0);
  });

  it("should delete a picked copy and keep the user's original", async () => {
    const {path} = await pickUserFile('backup');
    await backupFiles.deleteTemporaryFile(path);

    expect([...phone.disk.files.keys()]).toEqual([USER_PATH]);
  });
});

import {createPhone} from '../../test/native/createPhone';
import {itOnIos} from '../../test/native/platformTests';

const CONTENT = Buffer.from([0, 1, 127, 128, 255]).toString('base64');

let phone;
let files;

beforeEach(() => {
  phone = createPhone();
  phone.startProcess();
  files = require('../files').files;
});

function getPath(fileName) {
  return `${phone.disk.documentDirectory}/data/${fileName}`;
}

async function storeFiles(...fileNames) {
  await files.listFiles();
  await Promise.all(fileNames.map((fileName) => files.writeFile(fileName, CONTENT)));
}

describe('listFiles', () => {
  it('should return no names on a fresh install', async () => {
    expect(await files.listFiles()).toEqual([]);
  });

  itOnIos('should exclude the directory from the system backup', async () => {
    await files.listFiles();

    expect([...phone.disk.backupExcludedPaths]).toEqual([`${phone.disk.documentDirectory}/data`]);
  });

  it('should list the stored files when the disk is full', async () => {
    await storeFiles('a', 'b');
    phone.disk.isFull = true;

    expect(await files.listFiles()).toEqual(['a', 'b']);
  });

  it('should reject for an unreadable directory', async () => {
    phone.disk.unreadablePaths.add(`${phone.disk.documentDirectory}/data`);

    await expect(files.listFiles()).rejects.toMatchObject({code: 'read_failed'});
  });
});

describe('readFile', () => {
  it('should return the written bytes after a restart', async () => {
    await storeFiles('a');
    phone.startProcess();

    expect(await require('../files').files.readFile('a')).toBe(CONTENT);
  });

  it('should reject for a missing file', async () => {
    await expect(files.readFile('a')).rejects.toMatchObject({code: 'read_failed'});
  });

  it('should reject for an unreadable file', async () => {
    await storeFiles('a');
    phone.disk.unreadablePaths.add(getPath('a'));

    await expect(files.readFile('a')).rejects.toMatchObject({code: 'read_failed'});
  });
});

describe('writeFile', () => {
  it('should store the decoded bytes', async () => {
    await storeFiles('a');

    expect([...phone.disk.readFile(getPath('a'))]).toEqual([0, 1, 127, 128, 255]);
  });

  it('should reject with disk_full when the disk is full', async () => {
    await files.listFiles();
    phone.disk.isFull = true;

    await expect(files.writeFile('a', CONTENT)).rejects.toMatchObject({code: 'disk_full'});
  });

  it('should reject with write_failed for any other failure', async () => {
    await files.listFiles();
    phone.disk.readOnlyPaths.add(getPath('a'));

    await expect(files.writeFile('a', CONTENT)).rejects.toMatchObject({code: 'write_failed'});
  });
});

describe('deleteFile', () => {
  it('should delete only the named file', async () => {
    await storeFiles('a', 'b');
    await files.deleteFile('a');

    expect(await files.listFiles()).toEqual(['b']);
  });

  it('should accept a missing file', async () => {
    await expect(files.deleteFile('a')).resolves.toBeUndefined();
  });

  it('should reject if the file remains', async () => {
    await storeFiles('a');
    phone.disk.readOnlyPaths.add(getPath('a'));

    await expect(files.deleteFile('a')).rejects.toMatchObject({code: 'delete_failed'});
  });
});

describe('deleteAllFiles', () => {
  it('should delete every file', async () => {
    await storeFiles('a', 'b');
    await files.deleteAllFiles();

    expect(phone.disk.files.size).toBe(0);
  });

  it('should leave the directory writable', async () => {
    await storeFiles('a');
    await files.deleteAllFiles();
    await files.writeFile('b', CONTENT);

    expect(await files.listFiles()).toEqual(['b']);
  });

  it('should delete the other files before it rejects for one that remains', async () => {
    await storeFiles('a', 'b');
    phone.disk.readOnlyPaths.add(getPath('a'));

    await expect(files.deleteAllFiles()).rejects.toMatchObject({code: 'delete_failed'});
    expect(await files.listFiles()).toEqual(['a']);
  });
});

// The fixtures are files of released formats. Never regenerate them: add a directory for each new format.

import {readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {readBackupText} from '../../../test/storage/backupHelpers';
import {corruptManifests, createDevice, openStore, readAfterRestart} from '../../../test/storage/storeHelpers';

const FIXTURE_DIRECTORY = path.join(__dirname, '../../../test/fixtures');

function readFixture(relativePath, encoding = 'utf8') {
  return readFileSync(path.join(FIXTURE_DIRECTORY, relativePath), encoding);
}

describe('storage format 1', () => {
  const expected = JSON.parse(readFixture('storage-format-1/expected.json'));

  function createFixtureDevice() {
    const device = createDevice();
    device.keyStore.items.set('dataKey', expected.dataKey);
    for (const fileName of readdirSync(path.join(FIXTURE_DIRECTORY, 'storage-format-1/files'))) {
      device.files.contents.set(fileName, readFixture(`storage-format-1/files/${fileName}`, 'base64'));
    }
    return device;
  }

  it('should open with every document', async () => {
    expect(await readAfterRestart(createFixtureDevice())).toEqual(expected.documents);
  });

  it('should open with its recorded damage', async () => {
    expect((await openStore(createFixtureDevice())).listDamage()).toEqual(expected.damage);
  });

  it('should open without its manifests', async () => {
    const device = createFixtureDevice();
    corruptManifests(device);

    expect(await readAfterRestart(device)).toEqual(expected.documents);
  });
});

describe('backup format 1', () => {
  it('should restore every document', async () => {
    const {recoveryCode, ...expectedBackup} = JSON.parse(readFixture('backup-format-1/expected.json'));

    expect(await readBackupText(readFixture('backup-format-1/backup.txt'), {recoveryCode})).toEqual(expectedBackup);
  });
});

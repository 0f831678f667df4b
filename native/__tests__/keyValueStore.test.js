import {createPhone} from '../../test/native/createPhone';

let phone;
let keyValueStore;

beforeEach(() => {
  phone = createPhone();
  phone.startProcess();
  keyValueStore = require('../keyValueStore').keyValueStore;
});

describe('getItem', () => {
  it('should return null for an absent item', async () => {
    expect(await keyValueStore.getItem('settings')).toBeNull();
  });

  it('should reject when the store is unreadable', async () => {
    phone.asyncStorage.isReadable = false;

    await expect(keyValueStore.getItem('settings')).rejects.toMatchObject({code: 'read_failed'});
  });
});

describe('setItem', () => {
  it('should keep the value across a restart', async () => {
    await keyValueStore.setItem('settings', '{}');
    phone.startProcess();

    expect(await require('../keyValueStore').keyValueStore.getItem('settings')).toBe('{}');
  });

  it('should reject when the write fails', async () => {
    phone.disk.isFull = true;

    await expect(keyValueStore.setItem('settings', '{}')).rejects.toMatchObject({code: 'write_failed'});
  });
});

describe('removeItem', () => {
  it('should remove the item', async () => {
    await keyValueStore.setItem('settings', '{}');
    await keyValueStore.removeItem('settings');

    expect(await keyValueStore.getItem('settings')).toBeNull();
  });

  it('should reject when the write fails', async () => {
    phone.disk.isFull = true;

    await expect(keyValueStore.removeItem('settings')).rejects.toMatchObject({code: 'write_failed'});
  });
});

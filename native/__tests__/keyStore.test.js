import {createPhone} from '../../test/native/createPhone';
import {itOnAndroid} from '../../test/native/platformTests';

let phone;
let keyStore;

beforeEach(() => {
  phone = createPhone();
  phone.startProcess();
  keyStore = require('../keyStore').keyStore;
});

describe('getItem', () => {
  it('should return null for an absent item', async () => {
    expect(await keyStore.getItem('key')).toBeNull();
  });

  it('should return the stored value after a restart', async () => {
    await keyStore.setItem('key', 'secret');
    phone.startProcess();

    expect(await require('../keyStore').keyStore.getItem('key')).toBe('secret');
  });

  it('should reject when the store is unavailable', async () => {
    phone.encryptedStorage.isAvailable = false;

    await expect(keyStore.getItem('key')).rejects.toMatchObject({code: 'key_store_unavailable'});
  });
});

describe('setItem', () => {
  it('should reject when the store is unavailable', async () => {
    phone.encryptedStorage.isAvailable = false;

    await expect(keyStore.setItem('key', 'secret')).rejects.toMatchObject({code: 'key_store_unavailable'});
  });
});

describe('removeItem', () => {
  it('should remove the item', async () => {
    await keyStore.setItem('key', 'secret');
    await keyStore.removeItem('key');

    expect(await keyStore.getItem('key')).toBeNull();
  });

  it('should accept an absent item', async () => {
    await expect(keyStore.removeItem('key')).resolves.toBeUndefined();
  });

  it('should reject when the store is unavailable', async () => {
    phone.encryptedStorage.isAvailable = false;

    await expect(keyStore.removeItem('key')).rejects.toMatchObject({code: 'key_store_unavailable'});
  });
});

describe('clearItems', () => {
  it('should remove every item', async () => {
    await keyStore.setItem('key', 'secret');
    await keyStore.setItem('pin', 'hash');
    await keyStore.clearItems();

    expect(phone.encryptedStorage.items.size).toBe(0);
  });

  itOnAndroid('should reset a store that cannot be opened', async () => {
    phone.encryptedStorage.isAvailable = false;
    await keyStore.clearItems();

    expect(await keyStore.getItem('key')).toBeNull();
  });
});

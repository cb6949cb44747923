const mockKeychainItems = new Map();
const mockAsyncStorageItems = new Map();

jest.mock('@react-native-async-storage/async-storage', () => ({
  getItem: jest.fn(async key => mockAsyncStorageItems.get(key) ?? null),
  setItem: jest.fn(async (key, value) => mockAsyncStorageItems.set(key, value)),
}));

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'AccessibleWhenUnlockedThisDeviceOnly',
  },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getAllGenericPasswordServices: jest.fn(async () => [
    ...mockKeychainItems.keys(),
  ]),
  getGenericPassword: jest.fn(
    async ({ service }) => mockKeychainItems.get(service) ?? false,
  ),
  setGenericPassword: jest.fn(async (username, password, { service }) => {
    mockKeychainItems.set(service, { username, password, service });
    return { service };
  }),
  resetGenericPassword: jest.fn(async ({ service }) => {
    mockKeychainItems.delete(service);
    return true;
  }),
}));

let AsyncStorage;
let keychain;
let secureStorage;

const restartApp = () => {
  jest.resetModules();
  AsyncStorage = require('@react-native-async-storage/async-storage');
  keychain = require('react-native-keychain');
  secureStorage = require('./secureStorage').secureStorage;
};

const reinstallApp = () => {
  mockAsyncStorageItems.clear();
  restartApp();
};

beforeEach(async () => {
  mockKeychainItems.clear();
  reinstallApp();
  await secureStorage.setItem('session', 'token');
});

describe('secureStorage', () => {
  it('reads a stored value after a restart', async () => {
    restartApp();

    expect(await secureStorage.getItem('session')).toBe('token');
  });

  it('restricts an item to this device while it is unlocked', () => {
    expect(keychain.setGenericPassword).toHaveBeenCalledWith(
      'session',
      'token',
      {
        service: 'session',
        accessible: 'AccessibleWhenUnlockedThisDeviceOnly',
        storage: 'KeystoreAESGCM_NoAuth',
      },
    );
  });

  it('resolves null for a removed key', async () => {
    await secureStorage.removeItem('session');

    expect(await secureStorage.getItem('session')).toBeNull();
  });

  it('resolves null when the read fails', async () => {
    keychain.getGenericPassword.mockRejectedValue(new Error('Locked'));

    expect(await secureStorage.getItem('session')).toBeNull();
  });

  it('rejects when the write fails', async () => {
    keychain.setGenericPassword.mockRejectedValue(new Error('Locked'));

    await expect(secureStorage.setItem('pin', '1')).rejects.toThrow('Locked');
  });

  it('rejects when the write resolves false', async () => {
    keychain.setGenericPassword.mockResolvedValue(false);

    await expect(secureStorage.setItem('pin', '1')).rejects.toThrow('"pin"');
  });

  it('removes the items of a previous installation', async () => {
    reinstallApp();

    expect(await secureStorage.getItem('session')).toBeNull();
    expect(mockKeychainItems.size).toBe(0);
  });

  it('initializes once for concurrent calls', async () => {
    reinstallApp();

    await Promise.all([
      secureStorage.setItem('pin', '1'),
      secureStorage.getItem('session'),
    ]);

    expect(keychain.getAllGenericPasswordServices).toHaveBeenCalledTimes(1);
  });

  it('hides the items of a previous installation if removal fails', async () => {
    reinstallApp();
    keychain.resetGenericPassword.mockRejectedValue(new Error('Locked'));

    expect(await secureStorage.getItem('session')).toBeNull();
  });

  it('keeps its items when the installation flag read fails', async () => {
    restartApp();
    AsyncStorage.getItem.mockRejectedValueOnce(new Error('I/O'));
    await secureStorage.getItem('session');

    expect(await secureStorage.getItem('session')).toBe('token');
  });
});

import AsyncStorage from '@react-native-async-storage/async-storage';
import { cacheStorage } from './cacheStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

afterEach(async () => {
  jest.restoreAllMocks();
  await AsyncStorage.clear();
});

describe('cacheStorage', () => {
  it('reads a stored value', async () => {
    await cacheStorage.setItem('language', 'en');

    expect(await cacheStorage.getItem('language')).toBe('en');
  });

  it('resolves null for a removed key', async () => {
    await cacheStorage.setItem('language', 'en');
    await cacheStorage.removeItem('language');

    expect(await cacheStorage.getItem('language')).toBeNull();
  });

  it('resolves null when the read fails', async () => {
    jest.spyOn(AsyncStorage, 'getItem').mockRejectedValue(new Error('I/O'));

    expect(await cacheStorage.getItem('language')).toBeNull();
  });

  it('rejects when the write fails', async () => {
    jest.spyOn(AsyncStorage, 'setItem').mockRejectedValue(new Error('I/O'));

    await expect(cacheStorage.setItem('language', 'en')).rejects.toThrow('I/O');
  });
});

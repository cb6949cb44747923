// Unlike createAsyncStorage(), the default store is excluded from iCloud backups.
import AsyncStorage from '@react-native-async-storage/async-storage';

/** Unencrypted key-value storage. It must never hold a secret. */
export const cacheStorage = {
  /**
   * @param {string} key
   * @returns {Promise<string | null>} null if the key is absent or the read fails.
   */
  getItem: key => AsyncStorage.getItem(key).catch(() => null),

  /**
   * @param {string} key
   * @param {string} value
   * @returns {Promise<void>} Rejects if the write fails.
   */
  setItem: (key, value) => AsyncStorage.setItem(key, value),

  /**
   * @param {string} key
   * @returns {Promise<void>} Rejects if the removal fails.
   */
  removeItem: key => AsyncStorage.removeItem(key),
};

import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  ACCESSIBLE,
  STORAGE_TYPE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const INITIALIZED_FLAG_KEY = 'secureStorage.initialized';

let initialization = null;

// iOS keeps keychain items after an uninstall, but erases AsyncStorage.
// A failed flag read rejects, so that it cannot be mistaken for a reinstall.
const removeItemsOfPreviousInstallation = async () => {
  if (await AsyncStorage.getItem(INITIALIZED_FLAG_KEY)) {
    return;
  }
  const services = await getAllGenericPasswordServices();
  await Promise.all(services.map(service => resetGenericPassword({ service })));
  await AsyncStorage.setItem(INITIALIZED_FLAG_KEY, 'true');
};

// Concurrent calls share one attempt, and the next call retries a failed one.
const ensureInitialized = () => {
  initialization ??= removeItemsOfPreviousInstallation().catch(error => {
    initialization = null;
    throw error;
  });
  return initialization;
};

/** Key-value storage in the iOS Keychain or under an Android Keystore key. */
export const secureStorage = {
  /**
   * @param {string} key
   * @returns {Promise<string | null>} null if the key is absent or the read fails.
   */
  async getItem(key) {
    try {
      await ensureInitialized();
      const credentials = await getGenericPassword({ service: key });
      return credentials ? credentials.password : null;
    } catch {
      return null;
    }
  },

  /**
   * @param {string} key
   * @param {string} value Must not be empty; Android rejects an empty value.
   * @returns {Promise<void>} Rejects if the write fails.
   */
  async setItem(key, value) {
    await ensureInitialized();
    const result = await setGenericPassword(key, value, {
      service: key,
      accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`Keychain write failed for key "${key}"`);
    }
  },

  /**
   * @param {string} key
   * @returns {Promise<void>} Rejects if the removal fails.
   */
  async removeItem(key) {
    await resetGenericPassword({ service: key });
  },
};

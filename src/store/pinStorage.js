const STORAGE_KEY = 'pin';

/**
 * The keychain copy of the PIN, which unlocks the app offline.
 *
 * @returns {Promise<{pin: string | null, failureCount: number}>}
 */
export const readPinRecord = async storage =>
  (await storage.secure.read(STORAGE_KEY)) ?? { pin: null, failureCount: 0 };

export const writePinRecord = (storage, record) =>
  storage.secure.write(STORAGE_KEY, record);

/** Stores a PIN that the server accepted. On failure, unlock needs the network. */
export const savePinCopy = (storage, pin) =>
  writePinRecord(storage, { pin, failureCount: 0 }).catch(() => {});

export const erasePinCopy = storage =>
  writePinRecord(storage, null).catch(() => {});

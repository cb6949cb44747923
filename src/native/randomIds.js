// Hermes has no crypto.getRandomValues, which uuid requires.
import 'react-native-get-random-values';
import { v4 as createUuidV4 } from 'uuid';

export const randomIds = {
  /** @returns {string} A version 4 UUID from the system's secure generator. */
  createUuid: () => createUuidV4(),
};

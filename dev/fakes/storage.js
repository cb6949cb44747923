/**
 * @param items Any object with the get, set and delete methods of a Map.
 */
export const createFakeStorage = (items = new Map()) => {
  let writeError = null;

  const checkWritable = () => {
    if (writeError) {
      throw writeError;
    }
  };

  return {
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, value) => {
      checkWritable();
      if (typeof value !== 'string') {
        throw new TypeError(`The value of "${key}" must be a string.`);
      }
      items.set(key, value);
    },
    removeItem: async key => {
      checkWritable();
      items.delete(key);
    },

    items,
    /** Writes reject with `error` until this is called with null. */
    setWriteError: error => {
      writeError = error;
    },
  };
};

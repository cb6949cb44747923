/** A Map-like view of the localStorage keys that start with `namespace`. */
export const createLocalStorageMap = namespace => ({
  get: key => localStorage.getItem(`${namespace}:${key}`),
  set: (key, value) => localStorage.setItem(`${namespace}:${key}`, value),
  delete: key => localStorage.removeItem(`${namespace}:${key}`),
});

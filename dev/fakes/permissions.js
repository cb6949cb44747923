/**
 * A permission starts as 'denied', the only status in which the system shows
 * its prompt. The prompt answers 'granted' unless setPromptResult was called.
 *
 * @param statuses Any object with the get and set methods of a Map.
 */
export const createFakePermissions = (statuses = new Map()) => {
  const promptResults = new Map();
  let settingsOpenCount = 0;

  const getStatus = name => statuses.get(name) ?? 'denied';

  return {
    checkPermission: async name => getStatus(name),
    requestPermission: async name => {
      if (getStatus(name) === 'denied') {
        statuses.set(name, promptResults.get(name) ?? 'granted');
      }
      return getStatus(name);
    },
    openSettings: async () => {
      settingsOpenCount += 1;
    },

    getStatus,
    setStatus: (name, status) => {
      statuses.set(name, status);
    },
    setPromptResult: (name, status) => {
      promptResults.set(name, status);
    },
    getSettingsOpenCount: () => settingsOpenCount,
  };
};

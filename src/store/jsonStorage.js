/**
 * Stores JSON values in a storage adapter; writing null removes the item.
 * Operations run in call order, so a slow write cannot undo a later erasure.
 */
export const createJsonStorage = adapter => {
  let lastOperation = Promise.resolve();
  const enqueueOperation = operation => {
    lastOperation = lastOperation.then(operation, operation);
    return lastOperation;
  };

  return {
    read: key =>
      enqueueOperation(async () => JSON.parse(await adapter.getItem(key))),
    write: (key, value) =>
      enqueueOperation(() =>
        value === null
          ? adapter.removeItem(key)
          : adapter.setItem(key, JSON.stringify(value)),
      ),
  };
};

// A code that no frame has contained for this long counts as new.
const CODE_MEMORY_MS = 3000;

/**
 * The camera reports a code in every frame. The returned function is true once
 * for each time that a code is held in view. A barcode may lack a checksum, so
 * it must be read twice; a QR code corrects its own errors.
 *
 * @returns {(code: {format: string, value: string}) => boolean}
 */
export const createCodeFilter = () => {
  const sightings = new Map();

  return ({ format, value }) => {
    const nowMs = Date.now();
    const previous = sightings.get(value);
    const isRecent = previous && nowMs - previous.seenAtMs < CODE_MEMORY_MS;
    const readCount = isRecent ? previous.readCount + 1 : 1;
    sightings.set(value, { readCount, seenAtMs: nowMs });
    return readCount === (format === 'qr' ? 1 : 2);
  };
};

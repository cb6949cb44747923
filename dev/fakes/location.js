/** The centre of the bundled map. */
const SAMPLE_POSITION = { lat: 20.736, lng: -103.412 };

const createFix = (position, accuracyMeters = 10) => ({
  position: { ...position, accuracyMeters },
});

const RESULTS_BY_MODE = {
  sampleArea: createFix(SAMPLE_POSITION),
  unmappedArea: createFix({ lat: 19.4326, lng: -99.1332 }),
  inaccurate: createFix(SAMPLE_POSITION, 2000),
  timeout: { failure: 'timeout' },
  unavailable: { failure: 'unavailable' },
};

export const createFakeLocation = () => {
  let mode = 'sampleArea';
  let result = RESULTS_BY_MODE[mode];

  return {
    getPosition: async () => result,

    getMode: () => mode,
    /** @param {keyof typeof RESULTS_BY_MODE} nextMode */
    setMode: nextMode => {
      mode = nextMode;
      result = RESULTS_BY_MODE[mode];
    },
    setPosition: position => {
      result = createFix(position);
    },
  };
};

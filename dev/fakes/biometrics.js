/**
 * The phone has no sensor until setSensorType is called. A prompt answers at
 * once, with 'verified' unless setPromptResult was called.
 *
 * @param settings Any object with the get and set methods of a Map.
 */
export const createFakeBiometrics = (settings = new Map()) => {
  const readSensorType = () => settings.get('sensorType') ?? 'none';
  const readPromptResult = () => settings.get('promptResult') ?? 'verified';

  return {
    getSensorType: async () =>
      readSensorType() === 'none' ? null : readSensorType(),
    verifyUser: async () => readPromptResult(),

    readSensorType,
    readPromptResult,
    /** @param {'none' | 'fingerprint' | 'face'} sensorType */
    setSensorType: sensorType => {
      settings.set('sensorType', sensorType);
    },
    /** @param {'verified' | 'cancelled' | 'failed'} result */
    setPromptResult: result => {
      settings.set('promptResult', result);
    },
  };
};

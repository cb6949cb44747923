export const createFakeScreenProtection = () => {
  let isCapturePrevented = false;

  return {
    preventCapture: async () => {
      isCapturePrevented = true;
    },
    allowCapture: async () => {
      isCapturePrevented = false;
    },

    isCapturePrevented: () => isCapturePrevented,
  };
};

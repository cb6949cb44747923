/** Reports a QR code to the app's open scanner, or throws if none is open. */
export const showToCamera = ({ camera }, value) => {
  if (!camera.isActive()) {
    throw new Error('The app has no scanner open.');
  }
  camera.scanCode({ value });
};

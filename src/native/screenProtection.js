import { CaptureProtection } from 'react-native-capture-protection';

export const screenProtection = {
  /**
   * Blocks screenshots, recordings and the task switcher's preview.
   *
   * @returns {Promise<void>} Rejects on Android while there is no activity.
   */
  async preventCapture() {
    await CaptureProtection.prevent({
      screenshot: true,
      record: true,
      appSwitcher: true,
    });
  },

  /** @returns {Promise<void>} Never rejects: staying protected exposes nothing. */
  async allowCapture() {
    await CaptureProtection.allow().catch(() => {});
  },
};

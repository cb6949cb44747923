import { Platform } from 'react-native';
import Share from 'react-native-share';
import { captureRef } from 'react-native-view-shot';

export const imageSharing = {
  /**
   * Captures a view as a PNG and opens the system share sheet.
   *
   * @param {import('react').RefObject<import('react-native').View>} viewRef
   *   The view needs `collapsable={false}` and an opaque background.
   * @param {string} fileName Without an extension.
   * @returns {Promise<void>} Also resolves on cancel; rejects on failure.
   */
  async shareView(viewRef, fileName) {
    const url = await captureRef(viewRef, {
      format: 'png',
      result: 'data-uri',
    });
    await Share.open({
      url,
      type: 'image/png',
      // The library appends the extension on Android only.
      filename: Platform.OS === 'android' ? fileName : `${fileName}.png`,
      failOnCancel: false,
      // The library's Android FileProvider does not cover the external cache.
      useInternalStorage: true,
    });
  },
};

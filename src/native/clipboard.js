import Clipboard from '@react-native-clipboard/clipboard';

export const clipboard = {
  /** @param {string} text */
  copyText: text => Clipboard.setString(text),
};

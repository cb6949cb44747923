import Clipboard from '@react-native-clipboard/clipboard';
import { clipboard } from './clipboard';

jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);

describe('clipboard', () => {
  it('writes the text unchanged', () => {
    clipboard.copyText('0012-AB');

    expect(Clipboard.setString).toHaveBeenCalledWith('0012-AB');
  });
});

import { Dimensions } from 'react-native';

/** Reports `fontScale` through Dimensions, where react-native-web always reports 1. */
export const simulateFontScale = fontScale => {
  const applyFontScale = () => {
    Dimensions.get('window').fontScale = fontScale;
  };
  applyFontScale();
  Dimensions.addEventListener('change', applyFontScale);
};

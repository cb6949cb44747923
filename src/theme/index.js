export { colors, gradients, tones } from './colors';
export { radii, shadows, sizes, spacing } from './layout';
export {
  COMPACT_MAX_FONT_SCALE,
  getMaxFontScale,
  typography,
} from './typography';

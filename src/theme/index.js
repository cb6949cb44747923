export { colors, gradients, tones } from './colors';
export { radii, shadows, sizes, spacing } from './layout';
export { getMaxFontScale, typography } from './typography';

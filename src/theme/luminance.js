const CHANNEL_WEIGHTS = [0.2126, 0.7152, 0.0722];

/** The WCAG relative luminance of `#RRGGBB`, from 0 to 1. */
export const getLuminance = hexColor =>
  CHANNEL_WEIGHTS.reduce((luminance, weight, index) => {
    const value =
      parseInt(hexColor.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    const linearValue =
      value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
    return luminance + weight * linearValue;
  }, 0);

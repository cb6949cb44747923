import { colors, gradients, tones } from './colors';
import { getLuminance } from './luminance';

const getContrastRatio = (first, second) => {
  const luminances = [first, second].map(color => getLuminance(color) + 0.05);
  return Math.max(...luminances) / Math.min(...luminances);
};

const TEXT_COLORS = [
  'text',
  'textSecondary',
  'label',
  'primary',
  'link',
  'success',
  'pending',
  'error',
];
const TEXT_PAIRS = [
  ...TEXT_COLORS.flatMap(name => [
    [colors[name], colors.card],
    [colors[name], colors.page],
  ]),
  ...Object.values(tones).flatMap(({ foreground, fill }) => [
    [foreground, fill],
    [colors.label, fill],
  ]),
  ...[...Object.values(gradients).flat(), colors.success].map(fill => [
    colors.textOnDark,
    fill,
  ]),
];

it.each(TEXT_PAIRS)(
  'gives text in %s on %s a contrast of 4.5',
  (foreground, background) => {
    expect(getContrastRatio(foreground, background)).toBeGreaterThanOrEqual(
      4.5,
    );
  },
);

it.each([colors.card, colors.page])(
  'gives input borders on %s a contrast of 3',
  background => {
    expect(
      getContrastRatio(colors.inputBorder, background),
    ).toBeGreaterThanOrEqual(3);
  },
);

export const typography = {
  display: { fontSize: 38, fontWeight: '800', letterSpacing: -0.5 },
  amount: { fontSize: 34, fontWeight: '800', letterSpacing: -0.4 },
  title: { fontSize: 24, fontWeight: '800' },
  subtitle: { fontSize: 20, fontWeight: '800' },
  header: { fontSize: 17, fontWeight: '700' },
  section: { fontSize: 16, fontWeight: '800' },
  button: { fontSize: 16, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 23 },
  bodySmall: { fontSize: 15, lineHeight: 21 },
  strong: { fontSize: 15, fontWeight: '700' },
  label: { fontSize: 14, fontWeight: '700' },
  caption: { fontSize: 13, lineHeight: 18 },
  badge: { fontSize: 12, fontWeight: '700' },
  overline: {
    fontSize: 12,
    fontWeight: '700',
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
};

/** The largest scale at which "Cancelar" fits a keypad cell on a 320-point screen. */
export const COMPACT_MAX_FONT_SCALE = 1.4;

const MAX_FONT_SCALE = 2;
// The largest size at which "$10,000.00" still fits on a 320-point screen.
const MAX_SCALED_FONT_SIZE = 44;

/** Body text doubles with the phone's setting; large text grows less. */
export const getMaxFontScale = fontSize =>
  Math.max(1, Math.min(MAX_FONT_SCALE, MAX_SCALED_FONT_SIZE / fontSize));

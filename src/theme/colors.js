export const colors = {
  primary: '#0A3D62',
  link: '#007A8B',
  // Fails text contrast on white, so it is for decoration only.
  accent: '#00B4CC',

  text: '#111827',
  textSecondary: '#646B78',
  label: '#374151',
  textOnDark: '#FFFFFF',

  page: '#F4F6F9',
  card: '#FFFFFF',
  divider: '#E5E7EB',
  inputBorder: '#848F9F',
  selectedFill: '#EFF6FF',
  receiptBand: '#D6E8F7',
  // The background of the bundled map tiles.
  mapLand: '#E8F0F5',
  backdrop: 'rgba(0, 0, 0, 0.5)',
  transparent: 'transparent',

  ringOnDark: 'rgba(255, 255, 255, 0.08)',
  fillOnDark: 'rgba(255, 255, 255, 0.14)',
  borderOnDark: 'rgba(255, 255, 255, 0.3)',
  shadeOnDark: 'rgba(0, 0, 0, 0.1)',

  success: '#11813B',
  successBorder: '#BBF7D0',
  pending: '#A75C05',
  error: '#CC2121',

  qrModule: '#000000',
  qrBackground: '#FFFFFF',
};

/** Foreground and fill pairs for icon tiles, badges and notices. */
export const tones = {
  success: { foreground: colors.success, fill: '#DCFCE7' },
  pending: { foreground: colors.pending, fill: '#FEF3C7' },
  error: { foreground: colors.error, fill: '#FEE2E2' },
  teal: { foreground: colors.link, fill: '#E0F6F9' },
  navy: { foreground: colors.primary, fill: '#E3EDF5' },
  violet: { foreground: '#6D3FD1', fill: '#EFE9FD' },
  neutral: { foreground: colors.textSecondary, fill: '#EEF2F7' },
};

export const gradients = {
  brand: [colors.primary, '#0F7C8B'],
  auth: ['#008294', '#006D7B'],
};

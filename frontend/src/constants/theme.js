export const COLORS = {
  header: '#012B13',
  lime: '#C8D94D',
  page: '#F8FAFC',
  card: '#FFFFFF',
  primary: '#15803D',
  primaryDark: '#166534',
  /** 3.3:1 on white: for borders and icons, not text. */
  accent: '#16A34A',
  onPrimary: '#FFFFFF',
  tint: '#DCFCE7',
  tintBorder: '#BBF7D0',
  text: '#111827',
  label: '#374151',
  secondary: '#6B7280',
  cardBorder: '#F1F5F9',
  inputBorder: '#E5E7EB',
  warning: '#B45309',
  warningBackground: '#FEF3C7',
  error: '#B91C1C',
  errorBackground: '#FEE2E2',
  info: '#1D4ED8',
  infoBackground: '#DBEAFE',
  backdrop: 'rgba(17, 24, 39, 0.5)',
  noData: '#C4C8CE',
  gridLine: '#FFFFFF',
  marker: '#EA580C',
};

export const TONES = {
  neutral: { color: COLORS.label, backgroundColor: COLORS.cardBorder, icon: 'information-circle' },
  success: { color: COLORS.primaryDark, backgroundColor: COLORS.tint, icon: 'checkmark-circle' },
  info: { color: COLORS.info, backgroundColor: COLORS.infoBackground, icon: 'information-circle' },
  warning: { color: COLORS.warning, backgroundColor: COLORS.warningBackground, icon: 'warning' },
  error: { color: COLORS.error, backgroundColor: COLORS.errorBackground, icon: 'alert-circle' },
};

export const RADII = { input: 12, button: 14, card: 18, sheet: 24, pill: 999 };
export const SPACING = { tiny: 4, small: 8, medium: 12, page: 16, large: 24 };
export const FONT_SIZES = {
  caption: 12,
  label: 14,
  body: 15,
  title: 17,
  heading: 23,
  statistic: 30,
};

export const SHADOWS = {
  card: { boxShadow: '0 1px 4px rgba(17, 24, 39, 0.06)' },
  floating: { boxShadow: '0 3px 10px rgba(17, 24, 39, 0.22)' },
};

export const PRESSED_STYLE = { opacity: 0.65 };
export const DISABLED_STYLE = { opacity: 0.45 };

export const TOUCH_TARGET = 44;
export const WIDE_LAYOUT_WIDTH = 900;
const READABLE_WIDTH = 680;
export const READABLE_STYLE = { width: '100%', maxWidth: READABLE_WIDTH, alignSelf: 'center' };

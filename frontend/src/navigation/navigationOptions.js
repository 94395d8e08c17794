import { DefaultTheme } from '@react-navigation/native';
import { SVG_FONT_FAMILY } from '../constants/svgFont';
import { COLORS } from '../constants/theme';

// On web, React Navigation's font stack differs from that of all other text.
const fonts = Object.fromEntries(
  Object.entries(DefaultTheme.fonts).map(([name, font]) => [
    name,
    { ...font, fontFamily: SVG_FONT_FAMILY ?? font.fontFamily },
  ]),
);

export const NAVIGATION_THEME = {
  ...DefaultTheme,
  fonts,
  colors: {
    ...DefaultTheme.colors,
    primary: COLORS.primary,
    background: COLORS.page,
    text: COLORS.text,
    border: COLORS.inputBorder,
  },
};

export const HEADER_OPTIONS = {
  headerStyle: { backgroundColor: COLORS.header },
  headerTintColor: COLORS.lime,
  headerTitleStyle: { fontSize: 20, fontWeight: '700' },
  headerShadowVisible: false,
};

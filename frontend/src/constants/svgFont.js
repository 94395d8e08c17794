import { Platform } from 'react-native';

/** SVG text defaults to the system font on phones, but to a serif in browsers. */
export const SVG_FONT_FAMILY = Platform.select({
  web: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
});

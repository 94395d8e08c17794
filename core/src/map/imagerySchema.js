import { object, string } from 'yup';

const MAX_URL_TEMPLATE_LENGTH = 2000;
const MAX_ATTRIBUTION_LENGTH = 120;
const PLACEHOLDER_ALIASES = { zoom: 'z', tilematrix: 'z', tilecol: 'x', tilerow: 'y' };

/** Accepts braces as a browser's address bar encodes them, and the WMTS placeholder names. */
function normalizePlaceholders(urlTemplate) {
  return urlTemplate?.replace(/(?:\{|%7B)([a-z-]+)(?:\}|%7D)/gi, (_, placeholder) => {
    const name = placeholder.toLowerCase();
    return `{${PLACEHOLDER_ALIASES[name] ?? name}}`;
  });
}

export const imagerySchema = object({
  urlTemplate: string()
    .trim()
    .transform(normalizePlaceholders)
    .required('tileUrlRequired')
    .max(MAX_URL_TEMPLATE_LENGTH, 'tileUrlInvalid')
    // iOS, Android and https pages all block plain http, except to the device itself.
    .matches(/^(https:\/\/[^\s/]+|http:\/\/(localhost|127\.0\.0\.1)(:\d+)?)\/\S+$/i, {
      message: 'tileUrlInvalid',
      excludeEmptyString: true,
    })
    .matches(/^(?=.*\{z\})(?=.*\{x\})(?=.*\{-?y\})/, {
      message: 'tileUrlPlaceholderMissing',
      excludeEmptyString: true,
    })
    .matches(/^(?!.*\{(?!(z|x|-?y|s|r)\}))/, 'tileUrlPlaceholderUnknown'),
  attribution: string()
    .trim()
    .required('tileAttributionRequired')
    .max(MAX_ATTRIBUTION_LENGTH, 'tileAttributionTooLong'),
});

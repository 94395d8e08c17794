/** Each language is named in itself, so that it can be found from the other. */
export const LANGUAGE_OPTIONS = [
  { value: 'hu', label: 'Magyar' },
  { value: 'en', label: 'English' },
];

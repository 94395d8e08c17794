import { string } from 'yup';

/** One Firestore path segment. Required; use `.optional()` for an id that may be absent. */
export const documentIdSchema = string()
  .strict()
  .defined('invalidRequest')
  .matches(/^(?!__)[\w-]{1,200}$/, 'invalidRequest');

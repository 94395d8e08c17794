import { array, boolean, object, string } from 'yup';
import { emailSchema } from '../schemas/accountSchemas.js';
import { INVITATION_ROLES } from './roles.js';

/** The distinct addresses in `text`, also as a mail program copies them: "Name <address>; …". */
export function parseEmailList(text) {
  const addresses = text
    .toLowerCase()
    .replace(/"[^"]*"/g, '')
    .split(/[,;\n]/)
    .flatMap((item) => item.match(/^[^@]*<(.*)>\s*$/)?.[1] ?? item.split(/\s/));
  return [...new Set(addresses.filter(Boolean))];
}

/** The form that shares fields: `emails` is the typed text. */
export const accessSchema = object({
  emails: string()
    .default('')
    .test('hasAddress', 'emailRequired', (text) => parseEmailList(text).length > 0)
    .test('hasValidAddresses', 'emailInvalid', (text) =>
      parseEmailList(text).every((email) => emailSchema.isValidSync(email)),
    ),
  role: string().oneOf(INVITATION_ROLES),
  hasAllFields: boolean(),
  fieldIds: array().when('hasAllFields', {
    is: false,
    then: (schema) => schema.min(1, 'sharedFieldRequired'),
  }),
});

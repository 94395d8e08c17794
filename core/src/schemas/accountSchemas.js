import { object, string } from 'yup';

/** Limit of one `inviteMember` request, which is written in a single commit. */
export const MAX_INVITATION_FIELD_COUNT = 100;

export const emailSchema = string()
  .trim()
  .lowercase()
  .required('emailRequired')
  .max(254, 'emailInvalid')
  .email('emailInvalid')
  .matches(/@.+\../, { message: 'emailInvalid', excludeEmptyString: true });

const displayName = string().trim().required('displayNameRequired').max(60, 'displayNameTooLong');
const currentPassword = string().required('passwordRequired');
const newPassword = string()
  .required('passwordTooShort')
  .min(8, 'passwordTooShort')
  .max(128, 'passwordTooLong');

export const signInSchema = object({ email: emailSchema, password: currentPassword });

export const passwordConfirmationSchema = object({ password: currentPassword });

export const registrationSchema = object({
  displayName,
  email: emailSchema,
  password: newPassword,
});

export const displayNameSchema = object({ displayName });

export const resetRequestSchema = object({ email: emailSchema });

export const newPasswordSchema = object({ password: newPassword });

import { Form, Formik } from 'formik';
import { useTranslation } from 'react-i18next';
import ErrorAlert from './ErrorAlert.jsx';
import FormField from './FormField.jsx';

const INPUT_PROPS = {
  displayName: { autoComplete: 'name' },
  email: { type: 'email', autoComplete: 'email' },
  password: { type: 'password', autoComplete: 'new-password' },
};

/** One input for each field of `schema`; without a schema, only the button. */
export default function AccountForm({ schema, submitLabel, onSubmit, isSecondary = false }) {
  const { t } = useTranslation();
  const fieldNames = Object.keys(schema?.fields ?? {});

  async function handleSubmit(values, { setStatus }) {
    setStatus(null);
    try {
      await onSubmit(schema?.cast(values));
    } catch (error) {
      setStatus({ error });
    }
  }

  return (
    <Formik
      initialValues={Object.fromEntries(fieldNames.map((name) => [name, '']))}
      validationSchema={schema}
      onSubmit={handleSubmit}
    >
      {({ status, isSubmitting }) => (
        <Form noValidate>
          {fieldNames.map((name) => (
            <FormField
              key={name}
              name={name}
              label={t(`form.${name}`)}
              hint={name === 'password' ? t('form.passwordHint') : null}
              {...INPUT_PROPS[name]}
            />
          ))}
          {status && <ErrorAlert error={status.error} />}
          <button
            type="submit"
            className={isSecondary ? 'submit secondary' : 'submit'}
            disabled={isSubmitting}
          >
            {isSubmitting ? t('form.submitting') : submitLabel}
          </button>
        </Form>
      )}
    </Formik>
  );
}

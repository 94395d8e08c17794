import { useField } from 'formik';
import { useTranslation } from 'react-i18next';
import TextField from './TextField';

/** A TextField bound to the Formik value `name`. A validation message is an error reason. */
export default function FormTextField({ name, ...fieldProps }) {
  const { t } = useTranslation();
  const [{ value }, { touched, error }, { setValue, setTouched }] = useField(name);
  return (
    <TextField
      value={value ?? ''}
      onChangeText={(text) => setValue(text)}
      // An untouched empty input reports on submit: an error on blur would move the pressed control.
      onBlur={() => value && setTouched(true)}
      error={touched && error ? t(`errors.${error}`) : undefined}
      {...fieldProps}
    />
  );
}

import { useField, useFormikContext } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

export default function FormField({ name, label, hint, type = 'text', autoComplete }) {
  const { t } = useTranslation();
  const [inputProps, { error }] = useField(name);
  // An error that appeared on blur would move the submit button from under the pointer.
  const hasError = useFormikContext().submitCount > 0 && Boolean(error);
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <div className="field">
      <label htmlFor={name}>{label}</label>
      <div className="input-box">
        <input
          {...inputProps}
          id={name}
          type={isRevealed ? 'text' : type}
          autoComplete={autoComplete}
          aria-invalid={hasError}
          aria-describedby={`${name}-message`}
        />
        {type === 'password' && (
          <button type="button" onClick={() => setIsRevealed(!isRevealed)}>
            {t(isRevealed ? 'form.hide' : 'form.show')}
          </button>
        )}
      </div>
      <p id={`${name}-message`} className={hasError ? 'error' : 'hint'} aria-live="polite">
        {hasError ? t(`errors.${error}`) : hint}
      </p>
    </div>
  );
}

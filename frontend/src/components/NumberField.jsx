import { formatNumberInput, parseNumberInput } from '@barazda/core';
import { useField } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreferences } from '../hooks/usePreferences';
import TextField from './TextField';

const KEYPAD_DECIMAL_MARK = (1.5).toLocaleString()[1];

/** Groups digits with spaces, which no reader takes for a decimal mark. */
function formatUnambiguously(value, locale) {
  return formatNumberInput(value, locale).replace(/\d+/, (digits) =>
    digits.replace(/\B(?=(\d{3})+$)/g, '\u00A0'),
  );
}

/**
 * The input for every number, bound to the Formik value `name`: a number, undefined while empty,
 * or NaN while the text is no number. `onChangeValue` runs after the user's own changes only.
 */
export default function NumberField({
  name,
  unit = '',
  hint,
  validate,
  onChangeValue,
  ...fieldProps
}) {
  const { t } = useTranslation();
  const { locale } = usePreferences();
  const [{ value }, { touched, error }, { setValue, setTouched }] = useField({ name, validate });
  const [typedText, setTypedText] = useState('');
  const parseText = (text) => parseNumberInput(text, locale, KEYPAD_DECIMAL_MARK);
  const typed = parseText(typedText);
  const isTypedValue = Object.is(typed.value, value);
  const reason = (isTypedValue && typed.reason) || error;

  function changeText(text) {
    const parsed = parseText(text);
    setTypedText(text);
    setValue(parsed.value);
    onChangeValue?.(parsed.value);
  }

  // Only a mark followed by three digits can be read in two ways.
  const hasGroupPattern =
    isTypedValue && Number.isFinite(value) && /[.,]\d{3}(\D|$)/.test(typedText);
  const interpretation =
    hasGroupPattern && Math.abs(value) >= 1
      ? t(Number.isInteger(value) ? 'common.readAs' : 'common.readAsFraction', {
          number: `${formatUnambiguously(value, locale)} ${unit}`.trim(),
          rounded: formatUnambiguously(Math.round(value), locale),
        })
      : undefined;

  return (
    <TextField
      inputMode="decimal"
      value={isTypedValue ? typedText : formatNumberInput(value, locale)}
      onChangeText={changeText}
      // An untouched empty input reports on submit: an error on blur would move the pressed control.
      onBlur={() => value !== undefined && setTouched(true)}
      error={touched && reason ? t(`errors.${reason}`) : undefined}
      hint={interpretation ?? hint}
      {...fieldProps}
    />
  );
}

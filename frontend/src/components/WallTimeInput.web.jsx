import { useState } from 'react';
import { COLORS } from '../constants/theme';
import { INPUT_STYLE } from './InputGroup';

const LIMITS = { date: { min: '1970-01-01', max: '2199-12-31' }, time: {} };

/** The browser's input for a `date` as YYYY-MM-DD or a `time` as HH:mm. */
export default function WallTimeInput({ label, mode, value, onChange }) {
  // Typing passes through values such as the year 0002, which must not reach the form.
  const [draft, setDraft] = useState(null);
  const handleChange = ({ target }) => {
    setDraft(target.validity.valid ? null : target.value);
    if (target.validity.valid) onChange(target.value);
  };
  return (
    <input
      required
      type={mode}
      aria-label={label}
      value={draft ?? value}
      onChange={handleChange}
      onBlur={() => setDraft(null)}
      style={inputStyle}
      {...LIMITS[mode]}
    />
  );
}

const inputStyle = {
  boxSizing: 'border-box',
  width: '100%',
  minHeight: INPUT_STYLE.minHeight,
  paddingInline: 10,
  border: `${INPUT_STYLE.borderWidth}px solid ${INPUT_STYLE.borderColor}`,
  borderRadius: INPUT_STYLE.borderRadius,
  background: INPUT_STYLE.backgroundColor,
  color: COLORS.text,
  outlineColor: COLORS.primary,
  font: '16px -apple-system, "Segoe UI", Roboto, sans-serif',
};

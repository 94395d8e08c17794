import { useTranslation } from 'react-i18next';
import IconButton from './IconButton';
import TextField from './TextField';

/** `label` is both the placeholder and the accessible name. */
export default function SearchField({ label, value, onChangeText, ...fieldProps }) {
  const { t } = useTranslation();
  return (
    <TextField
      aria-label={label}
      placeholder={label}
      icon="search"
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={
        value ? (
          <IconButton
            icon="close-circle"
            label={t('common.clear')}
            onPress={() => onChangeText('')}
          />
        ) : null
      }
      {...fieldProps}
    />
  );
}

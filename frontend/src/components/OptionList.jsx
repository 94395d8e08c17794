import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme';
import { matchesSearch } from '../utils/searchText';
import AppText from './AppText';
import Button from './Button';
import CheckboxRow from './CheckboxRow';
import SearchField from './SearchField';

export const MAX_OPTIONS_WITHOUT_SEARCH = 10;
const MAX_RENDERED_OPTIONS = 100;

/**
 * Radio rows for `options` of { value, label, subtitle?, icon?, isSecondary? }, with search when
 * there are many. Secondary options come last, folded under "More".
 */
export default function OptionList({ label, options, value, onChange }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [isExpanded, setIsExpanded] = useState(false);
  const primaryOptions = options.filter((option) => !option.isSecondary);
  const secondaryOptions = options.filter((option) => option.isSecondary);
  const isFolded =
    secondaryOptions.length > 0 &&
    !isExpanded &&
    !query &&
    !secondaryOptions.some((option) => option.value === value);
  const matches = [...primaryOptions, ...(isFolded ? [] : secondaryOptions)].filter((option) =>
    matchesSearch(`${option.label} ${option.subtitle ?? ''}`, query),
  );
  return (
    <>
      {options.length > MAX_OPTIONS_WITHOUT_SEARCH ? (
        <SearchField label={t('common.search')} value={query} onChangeText={setQuery} />
      ) : null}
      <View role="radiogroup" aria-label={label} style={styles.list}>
        {matches.slice(0, MAX_RENDERED_OPTIONS).map((option) => (
          <CheckboxRow
            key={option.value}
            role="radio"
            icon={option.icon}
            title={option.label}
            subtitle={option.subtitle}
            isChecked={option.value === value}
            isDisabled={option.isDisabled}
            onChange={() => onChange(option.value)}
          />
        ))}
      </View>
      {isFolded ? (
        <Button
          label={t('layers.more')}
          icon="chevron-down"
          variant="text"
          onPress={() => setIsExpanded(true)}
        />
      ) : null}
      {matches.length > MAX_RENDERED_OPTIONS ? (
        <AppText variant="secondary">{t('common.moreMatches')}</AppText>
      ) : null}
      {matches.length === 0 ? <AppText variant="secondary">{t('common.noMatches')}</AppText> : null}
    </>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACING.tiny } });

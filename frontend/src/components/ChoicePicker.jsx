import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme';
import Chip from './Chip';
import InputGroup from './InputGroup';
import OptionList, { MAX_OPTIONS_WITHOUT_SEARCH } from './OptionList';
import SelectButton from './SelectButton';
import Sheet from './Sheet';

/**
 * One choice among `options` of { value, label, subtitle?, icon?, isDisabled? }: chips for up to
 * ten, otherwise (or with `isCompact`) a button that opens a searchable sheet.
 */
export default function ChoicePicker({
  label,
  isLabelHidden = false,
  isCompact = false,
  isIconOnly = false,
  options,
  value,
  onChange,
  ...groupProps
}) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const hasSearch = options.length > MAX_OPTIONS_WITHOUT_SEARCH;
  const selectedOption = options.find((option) => option.value === value);
  const selectFromSheet = (selectedValue) => {
    setIsOpen(false);
    onChange(selectedValue);
  };
  return (
    <InputGroup label={isLabelHidden ? null : label} {...groupProps}>
      {isCompact || hasSearch ? (
        <SelectButton
          label={label}
          text={selectedOption?.label ?? t('common.choose')}
          valueIcon={isIconOnly ? selectedOption.icon : undefined}
          onPress={() => setIsOpen(true)}
        />
      ) : (
        <View role="radiogroup" aria-label={label} style={styles.chips}>
          {options.map((option) => (
            <Chip
              key={option.value}
              label={option.label}
              icon={option.icon}
              isSelected={option.value === value}
              isDisabled={option.isDisabled}
              onPress={() => onChange(option.value)}
            />
          ))}
        </View>
      )}
      <Sheet
        isOpen={isOpen}
        isFullHeight={hasSearch}
        title={label}
        onClose={() => setIsOpen(false)}
      >
        <OptionList label={label} options={options} value={value} onChange={selectFromSheet} />
      </Sheet>
    </InputGroup>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small },
});

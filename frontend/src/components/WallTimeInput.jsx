import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { Platform, StyleSheet, View } from 'react-native';
import { COLORS } from '../constants/theme';
import { useFormatters } from '../hooks/useFormatters';
import { usePreferences } from '../hooks/usePreferences';
import { INPUT_STYLE } from './InputGroup';
import SelectButton from './SelectButton';

/** The platform's picker for a `date` as YYYY-MM-DD or a `time` as HH:mm. */
export default function WallTimeInput({ label, mode, value, onChange }) {
  const { locale } = usePreferences();
  const { formatDay } = useFormatters();
  const isDate = mode === 'date';
  const pickerProps = {
    mode,
    value: parseISO(isDate ? `${value}T12:00` : `2020-01-15T${value}`),
    onValueChange: (_event, date) => onChange(format(date, isDate ? 'yyyy-MM-dd' : 'HH:mm')),
  };
  if (Platform.OS === 'android') {
    return (
      <SelectButton
        label={label}
        text={isDate ? formatDay(value) : value}
        icon={isDate ? 'calendar-outline' : 'time-outline'}
        onPress={() => DateTimePickerAndroid.open({ ...pickerProps, is24Hour: true })}
      />
    );
  }
  return (
    <View style={styles.frame}>
      <DateTimePicker
        {...pickerProps}
        display="compact"
        locale={locale}
        themeVariant="light"
        accentColor={COLORS.primary}
        accessibilityLabel={label}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { ...INPUT_STYLE, paddingHorizontal: 0, alignItems: 'center', justifyContent: 'center' },
});

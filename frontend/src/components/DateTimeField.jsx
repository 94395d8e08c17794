import { convertWallTimeToUtc, getDayKey } from '@barazda/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme';
import { useFormatters } from '../hooks/useFormatters';
import InputGroup from './InputGroup';
import WallTimeInput from './WallTimeInput';

/** `value` is epoch milliseconds shown in `timeZone`, or with `mode="date"` a day key. */
export default function DateTimeField({
  mode = 'datetime',
  value,
  timeZone,
  onChange,
  ...groupProps
}) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  if (mode === 'date') {
    return (
      <InputGroup {...groupProps}>
        <WallTimeInput label={groupProps.label} mode="date" value={value} onChange={onChange} />
      </InputGroup>
    );
  }
  const parts = { date: getDayKey(value, timeZone), time: formatTime(value, timeZone) };
  const changePart = (partName, text) => {
    const { date, time } = { ...parts, [partName]: text };
    onChange(convertWallTimeToUtc(Date.parse(`${date}T${time}:00Z`), timeZone));
  };
  return (
    <InputGroup {...groupProps}>
      <View style={styles.row}>
        {Object.entries(parts).map(([partName, text]) => (
          <View key={partName} style={styles[partName]}>
            <WallTimeInput
              label={t(`common.${partName}`)}
              mode={partName}
              value={text}
              onChange={(newText) => changePart(partName, newText)}
            />
          </View>
        ))}
      </View>
    </InputGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.small },
  date: { flex: 6 },
  time: { flex: 5 },
});

import { findFarmYear, groupFieldsByCrop } from '@barazda/core';
import { difference, sum, union } from 'd3-array';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import AppModal from '../../components/AppModal';
import Button from '../../components/Button';
import CheckboxRow from '../../components/CheckboxRow';
import Chip from '../../components/Chip';
import InputGroup from '../../components/InputGroup';
import PanelHeader from '../../components/PanelHeader';
import ScreenFooter from '../../components/ScreenFooter';
import SelectButton from '../../components/SelectButton';
import { COLORS, RADII, SPACING } from '../../constants/theme';
import { useFieldSearch } from '../../hooks/fields/useFieldSearch';
import { useFormatters } from '../../hooks/useFormatters';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import FarmBrowser from './FarmBrowser';
import FarmMap from './FarmMap';

/**
 * A multiple choice among `fields`: by their crop now or in `year`, from a list, or on the map.
 * With `hasMap`, a wide screen shows that map in the form itself.
 */
export default function FieldPicker({ label, fields, selectedIds, onChange, error, year, hasMap }) {
  const { t } = useTranslation();
  const { formatArea } = useFormatters();
  const insets = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const [isOpen, setIsOpen] = useState(false);
  const [farmYear] = useState(() => findFarmYear(fields, Date.now()));
  const harvestYear = year ?? farmYear;
  const search = useFieldSearch(fields, harvestYear);
  const closePicker = () => setIsOpen(false);

  const isChecked = (field) => selectedIds.includes(field.id);
  function toggleFields(toggledFields) {
    const combineIds = toggledFields.every(isChecked) ? difference : union;
    onChange([
      ...combineIds(
        selectedIds,
        toggledFields.map(({ id }) => id),
      ),
    ]);
  }

  const toggleField = (field) => toggleFields([field]);
  const getMapColor = (field) => (isChecked(field) ? COLORS.accent : COLORS.card);

  const selectedFields = fields.filter(isChecked);
  const summary =
    selectedFields.length > 0
      ? t('jobs.fieldSummary', {
          count: selectedFields.length,
          area: formatArea(sum(selectedFields, ({ areaHa }) => areaHa)),
        })
      : t('jobs.picker.open');
  const cropGroups = groupFieldsByCrop(fields, harvestYear).filter(({ crop }) => crop);

  return (
    <InputGroup label={label} error={error}>
      {cropGroups.length > 0 ? (
        <View role="group" aria-label={t('jobs.picker.byCrop')} style={styles.chips}>
          {cropGroups.map((group) => (
            <Chip
              key={group.cropKey}
              role="checkbox"
              label={`${group.crop} (${group.fields.length})`}
              isSelected={group.fields.every(isChecked)}
              onPress={() => toggleFields(group.fields)}
            />
          ))}
        </View>
      ) : null}
      <SelectButton
        label={label}
        text={summary}
        icon="map-outline"
        onPress={() => setIsOpen(true)}
      />
      {hasMap && isWide && fields.length > 1 ? (
        <View style={styles.map}>
          <FarmMap fields={fields} getColor={getMapColor} onPressField={toggleField} />
        </View>
      ) : null}
      <AppModal isOpen={isOpen} label={label} onRequestClose={closePicker}>
        <GestureHandlerRootView style={[styles.page, { paddingTop: insets.top }]}>
          <PanelHeader title={label} subtitle={summary} onClose={closePicker} />
          <FarmBrowser
            search={search}
            header={
              <CheckboxRow
                title={t('fields.selectAll')}
                isChecked={search.matches.every(isChecked)}
                onChange={() => toggleFields(search.matches)}
                style={styles.selectAll}
              />
            }
            isChecked={isChecked}
            getMapColor={getMapColor}
            onPressField={toggleField}
          />
          <ScreenFooter>
            <Button label={t('common.done')} onPress={closePicker} />
          </ScreenFooter>
        </GestureHandlerRootView>
      </AppModal>
    </InputGroup>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small },
  map: { height: 340, overflow: 'hidden', borderRadius: RADII.card },
  page: { flex: 1, backgroundColor: COLORS.page },
  selectAll: { paddingLeft: SPACING.tiny, paddingRight: SPACING.medium + 1 },
});

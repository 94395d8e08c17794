import { getCropKey, getSeasonId } from '@barazda/core';
import { sum } from 'd3-array';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import KeyboardScreen from '../../components/KeyboardScreen';
import ScreenFooter from '../../components/ScreenFooter';
import CropSheet from '../../components/seasons/CropSheet';
import SelectButton from '../../components/SelectButton';
import { SPACING } from '../../constants/theme';
import { useFieldSearch } from '../../hooks/fields/useFieldSearch';
import { useCropToggle } from '../../hooks/seasons/useCropToggle';
import { useHarvestYear } from '../../hooks/seasons/useHarvestYear';
import { useFormatters } from '../../hooks/useFormatters';
import { useSession } from '../../hooks/useSession';
import FarmBrowser from '../Fields/FarmBrowser';
import FarmLoader from '../Fields/FarmLoader';
import HeaderYearSwitch from './HeaderYearSwitch';

function CropAssignment({ farmFields, crop, navigation }) {
  const { t } = useTranslation();
  const session = useSession();
  const { formatArea } = useFormatters();
  const fields = useMemo(
    () => farmFields.filter(({ ownerId }) => ownerId === session.user.uid),
    [farmFields, session],
  );
  const [harvestYear, setHarvestYear] = useHarvestYear(fields);
  const search = useFieldSearch(fields, harvestYear);
  const [isListOpen, setIsListOpen] = useState(false);
  const toggleCrop = useCropToggle(harvestYear, crop);
  const openList = () => setIsListOpen(true);
  if (fields.length === 0)
    return <EmptyState icon="lock-closed-outline" title={t('seasons.ownerOnly')} />;

  const cropKey = crop && getCropKey(crop);
  const isChecked = ({ id, seasons }) =>
    seasons.some(
      (season) => season.cropKey === cropKey && season.id === getSeasonId(id, harvestYear),
    );
  const checkedFields = fields.filter(isChecked);
  const area = formatArea(sum(checkedFields, ({ areaHa }) => areaHa));

  return (
    <>
      <HeaderYearSwitch harvestYear={harvestYear} onChange={setHarvestYear} />
      <FarmBrowser
        search={search}
        isChecked={isChecked}
        onPressField={crop ? toggleCrop : openList}
      />
      <ScreenFooter>
        <AppText variant="caption" role="status" numberOfLines={1}>
          {checkedFields.length > 0
            ? t('seasons.assign.total', { count: checkedFields.length, area })
            : t('seasons.assign.hint')}
        </AppText>
        <View style={styles.actions}>
          <SelectButton
            label={t('seasons.crop')}
            text={crop || t('common.choose')}
            onPress={openList}
            style={styles.crop}
          />
          <Button label={t('common.done')} onPress={() => navigation.goBack()} />
        </View>
      </ScreenFooter>
      <CropSheet
        isOpen={isListOpen}
        crop={crop}
        onSelect={(name) => navigation.setParams({ crop: name })}
        onClose={() => setIsListOpen(false)}
      />
    </>
  );
}

/** Each tap is saved at once. There is no SyncBanner: it would move the fields under the finger. */
export default function CropAssignmentScreen({ navigation, route }) {
  return (
    <KeyboardScreen>
      <FarmLoader>
        {(fields) => (
          <CropAssignment farmFields={fields} crop={route.params?.crop} navigation={navigation} />
        )}
      </FarmLoader>
    </KeyboardScreen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: SPACING.small },
  crop: { flex: 1 },
});

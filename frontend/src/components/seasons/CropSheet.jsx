import { CROPS, MAX_SEASON_TEXT_LENGTH, getCropKey, matchCrop } from '@barazda/core';
import { groups, sort } from 'd3-array';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAIN_CROP_COLORS } from '../../constants/cropColors';
import { useFields } from '../../hooks/fields/useFields';
import { usePreferences } from '../../hooks/usePreferences';
import { matchesSearch } from '../../utils/searchText';
import CheckboxRow from '../CheckboxRow';
import SearchField from '../SearchField';
import Sheet from '../Sheet';

const CATALOG_CROPS = sort(CROPS, ({ eppoCode }) => !(eppoCode in MAIN_CROP_COLORS));

/** The farm's own crops, commonest first, and then the rest of the catalogue, main crops first. */
function listCropOptions(fields, locale) {
  const seasons = fields.flatMap((field) => field.seasons);
  const farmCrops = sort(
    groups(seasons, ({ cropKey }) => cropKey),
    ([, cropSeasons]) => -cropSeasons.length,
  );
  const namesByKey = new Map(farmCrops.map(([cropKey, [season]]) => [cropKey, season.crop]));
  for (const { eppoCode, names } of CATALOG_CROPS) namesByKey.set(eppoCode, names[locale]);
  return Array.from(namesByKey, ([cropKey, name]) => ({ cropKey, name }));
}

function CropOptions({ crop, onSelect }) {
  const { t } = useTranslation();
  const { locale } = usePreferences();
  const { fields } = useFields();
  const [query, setQuery] = useState('');
  const typedKey = getCropKey(query);
  const aliasKey = matchCrop(query)?.eppoCode;
  const selectedKey = getCropKey(crop ?? '');
  const options = listCropOptions(fields, locale).filter(
    ({ cropKey, name }) => matchesSearch(name, query) || cropKey === aliasKey,
  );
  if (typedKey && !options.some(({ cropKey }) => cropKey === typedKey)) {
    options.push({ cropKey: typedKey, name: query.trim(), hint: t('seasons.picker.freeText') });
  }

  return (
    <>
      <SearchField
        label={t('common.search')}
        placeholder={t('seasons.picker.search')}
        maxLength={MAX_SEASON_TEXT_LENGTH}
        autoCapitalize="sentences"
        value={query}
        onChangeText={setQuery}
      />
      <View role="radiogroup" aria-label={t('seasons.crop')}>
        {options.map(({ cropKey, name, hint }) => (
          <CheckboxRow
            key={cropKey}
            role="radio"
            title={name}
            subtitle={hint}
            isChecked={cropKey === selectedKey}
            onChange={() => onSelect(name)}
          />
        ))}
      </View>
    </>
  );
}

/** Calls `onSelect` with the name of a listed crop, or with the text that the user typed. */
export default function CropSheet({ isOpen, title, crop, onSelect, onClose }) {
  const { t } = useTranslation();
  function selectCrop(name) {
    onClose();
    onSelect(name);
  }
  return (
    <Sheet isFullHeight isOpen={isOpen} title={title ?? t('seasons.crop')} onClose={onClose}>
      <CropOptions crop={crop} onSelect={selectCrop} />
    </Sheet>
  );
}

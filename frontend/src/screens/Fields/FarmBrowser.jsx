import { groupFieldsByCrop, listYearSeasons } from '@barazda/core';
import { useMemo } from 'react';
import { useFields } from '../../hooks/fields/useFields';
import { useIsWideLayout } from '../../hooks/useIsWideLayout';
import { assignCropColors } from '../../utils/assignCropColors';
import CropLegend from '../Seasons/CropLegend';
import FarmMap from './FarmMap';
import FieldCard from './FieldCard';
import FieldList from './FieldList';
import FieldsToolbar from './FieldsToolbar';
import ListMapLayout from './ListMapLayout';

/**
 * The matches of `search` as a list and a map, coloured by crop or by `getMapColor(field)`. With
 * `isChecked(field)`, the fields are checkboxes, and one tap on the map presses one.
 */
export default function FarmBrowser({
  search,
  header,
  mapControls,
  getMapColor,
  isChecked,
  onPressField,
}) {
  const isWideLayout = useIsWideLayout();
  const { fields } = useFields();
  const { matches, query, harvestYear, position } = search;
  const cropColors = useMemo(
    () => assignCropColors(fields.map((field) => listYearSeasons(field, harvestYear)[0]?.cropKey)),
    [fields, harvestYear],
  );
  const getColor = (field) => cropColors.get(listYearSeasons(field, harvestYear)[0]?.cropKey);

  const renderCard = (field, style) => (
    <FieldCard
      field={field}
      harvestYear={harvestYear}
      cropColor={getColor(field)}
      position={position}
      isChecked={isChecked?.(field)}
      onPress={onPressField}
      style={style}
    />
  );
  const map = (
    <FarmMap
      fields={search.fields}
      matches={matches}
      query={query}
      legend={
        getMapColor ? null : (
          <CropLegend
            cropGroups={groupFieldsByCrop(matches, harvestYear)}
            cropColors={cropColors}
          />
        )
      }
      getColor={getMapColor ?? getColor}
      controls={isWideLayout ? null : mapControls}
      renderCard={renderCard}
      onPressField={isChecked && onPressField}
    />
  );

  return (
    <ListMapLayout
      toolbar={<FieldsToolbar search={search} />}
      list={<FieldList search={search} header={header} renderCard={renderCard} />}
      map={map}
    />
  );
}

import { MAPPED_SOURCES, getZoneMapSelection, resolveSavedInput } from '@barazda/core';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import ErrorBanner from '../../components/ErrorBanner';
import SyncBadge from '../../components/sync/SyncBadge';
import { useConfirmedDeletion } from '../../hooks/fields/useConfirmedDeletion';
import { useLayerContext } from '../../hooks/layers/useLayerContext';
import { useRecordActions } from '../../hooks/records/useRecordActions';
import { useInputLayers } from '../../hooks/zones/useInputLayers';
import withField from '../withField';
import MissingZoneMap from './MissingZoneMap';
import ZoneList from './ZoneList';
import ZoneMapLayout from './ZoneMapLayout';

function ZoneMapScreen({ navigation, route, field, grid, canEdit }) {
  const { t } = useTranslation();
  const { fieldId, zoneMapId } = route.params;
  const { context, inputStates } = useLayerContext(field, MAPPED_SOURCES);
  const { canModify, deleteRecord } = useRecordActions(field);
  const confirmAndDelete = useConfirmedDeletion('zones.deletion', (record) =>
    deleteRecord('zoneMaps', record),
  );
  const zoneMap = context.zoneMaps.find(({ id }) => id === zoneMapId);
  const choices = zoneMap?.inputs.map((input) => resolveSavedInput(context, input)) ?? [];
  const { layers, error, retry } = useInputLayers(context, choices.filter(Boolean));
  if (!zoneMap) return <MissingZoneMap fieldId={fieldId} {...inputStates.zoneMaps} />;

  const missingLabels = zoneMap.inputs
    .filter((_, index) => !choices[index])
    .map(({ label }) => label);
  const openScreen = (name) => navigation.navigate(name, { fieldId, zoneMapId });

  async function deleteZoneMap() {
    if (await confirmAndDelete(zoneMap)) navigation.goBack();
  }

  return (
    <ZoneMapLayout
      field={field}
      grid={grid}
      zoneMap={zoneMap}
      footer={
        canEdit && (
          <Button
            label={t('zones.createPrescription')}
            onPress={() => openScreen('PrescriptionEditor')}
          />
        )
      }
    >
      <AppText role="heading" variant="title">
        {zoneMap.name}
      </AppText>
      <SyncBadge syncStatus={zoneMap.syncStatus} />
      <ZoneList field={field} grid={grid} zoneMap={zoneMap} layers={layers} />
      <ErrorBanner error={error} onRetry={retry} />
      {missingLabels.length > 0 && inputStates.catalog.status === 'ready' ? (
        <Banner
          tone="neutral"
          message={t('zones.missingInputs', { names: missingLabels.join('; ') })}
        />
      ) : null}
      <Button
        label={t('zones.showInField')}
        icon="layers-outline"
        variant="secondary"
        onPress={() => navigation.popTo('FieldView', { fieldId, ...getZoneMapSelection(zoneMap) })}
      />
      {canEdit && canModify(zoneMap) ? (
        <>
          <Button
            label={t('zones.edit')}
            icon="brush-outline"
            variant="secondary"
            onPress={() => openScreen('ZoneEditor')}
          />
          <Button
            label={t('common.delete')}
            icon="trash-outline"
            variant="danger"
            onPress={deleteZoneMap}
          />
        </>
      ) : null}
    </ZoneMapLayout>
  );
}

export default withField(ZoneMapScreen);

import { MAPPED_SOURCES, MAX_ZONE_MAP_NAME_LENGTH } from '@barazda/core';
import { FormikProvider } from 'formik';
import { useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import ErrorBanner from '../../components/ErrorBanner';
import FormTextField from '../../components/FormTextField';
import LoadingState from '../../components/LoadingState';
import MapButton from '../../components/map/MapButton';
import ScrollScreen from '../../components/ScrollScreen';
import SegmentedControl from '../../components/SegmentedControl';
import { useLayerContext } from '../../hooks/layers/useLayerContext';
import { useZoneDraft } from '../../hooks/zones/useZoneDraft';
import { useZoneEditor } from '../../hooks/zones/useZoneEditor';
import NoCellDataState from '../Analysis/NoCellDataState';
import withField from '../withField';
import BrushPicker from './BrushPicker';
import MissingZoneMap from './MissingZoneMap';
import ZoneAreaLegend from './ZoneAreaLegend';
import ZoneList from './ZoneList';
import ZoneMapLayout from './ZoneMapLayout';
import ZoneSettings from './ZoneSettings';

const TABS = ['settings', 'paint'];

function ZoneEditor({ navigation, route, field, context, catalogState, savedZoneMap, zoneDraft }) {
  const { t } = useTranslation();
  const fieldId = field.id;
  const [tab, setTab] = useState(savedZoneMap ? 'paint' : 'settings');
  const editor = useZoneEditor({
    ...zoneDraft,
    context,
    savedZoneMap,
    params: route.params,
    onSaved: ({ id }) => navigation.popTo('ZoneMap', { fieldId, zoneMapId: id }),
  });
  const { formik, choices, inputs, painting, saving } = editor;
  const { zoneMap } = painting;

  if (!savedZoneMap && catalogState.status === 'loading') return <LoadingState />;
  if (!zoneMap && choices.length === 0) {
    return (
      <ScrollScreen>
        <ErrorBanner error={catalogState.error} onRetry={catalogState.retry} />
        <EmptyState
          icon="shapes-outline"
          title={t('zones.editor.empty.title')}
          hint={t('zones.editor.empty.hint')}
          actionLabel={t('imports.upload.title')}
          onAction={() => navigation.replace('Uploads', { fieldId })}
        />
      </ScrollScreen>
    );
  }

  const isPainting = tab === 'paint' && Boolean(zoneMap);
  const undoButton = (
    <MapButton
      icon="arrow-undo-outline"
      label={t('drawing.undo')}
      isDisabled={!painting.isPainted}
      onPress={painting.undoStroke}
    />
  );
  return (
    <FormikProvider value={formik}>
      <ZoneMapLayout
        field={field}
        grid={context.grid}
        zoneMap={zoneMap}
        {...(isPainting && { ...painting.mapProps, controls: undoButton })}
        header={zoneMap && <ZoneAreaLegend zoneMap={zoneMap} />}
        footer={
          <>
            <ErrorBanner error={saving.error} />
            <Button
              label={t('zones.editor.save')}
              isDisabled={!editor.isComplete}
              isLoading={saving.isPending || saving.isSuccess}
              onPress={editor.saveZoneMap}
            />
          </>
        }
      >
        {savedZoneMap ? null : (
          <SegmentedControl
            label={t('zones.title')}
            options={TABS.map((value) => ({ value, label: t(`zones.editor.tabs.${value}`) }))}
            value={tab}
            onChange={setTab}
          />
        )}
        {editor.isRestored ? <Banner message={t('zones.editor.draftRestored')} /> : null}
        <ErrorBanner error={inputs.error} onRetry={inputs.retry} />
        {inputs.layers.some(({ isOutdated }) => isOutdated) ? (
          <Banner tone="warning" icon="cloud-offline" message={t('layers.outdated')} />
        ) : null}
        {tab === 'settings' ? <ZoneSettings context={context} editor={editor} /> : null}
        {(inputs.isLoading || editor.isComputing) && !zoneMap ? <LoadingState /> : null}
        {inputs.layers.length > 0 && !editor.isComputing && !zoneMap ? <NoCellDataState /> : null}
        {isPainting ? <BrushPicker painting={painting} /> : null}
        <FormTextField
          name="name"
          label={t('zones.editor.name')}
          placeholder={editor.defaultName}
          maxLength={MAX_ZONE_MAP_NAME_LENGTH}
        />
        {zoneMap ? (
          <ZoneList field={field} grid={context.grid} zoneMap={zoneMap} layers={inputs.layers} />
        ) : null}
      </ZoneMapLayout>
    </FormikProvider>
  );
}

/** Makes a zone map from the layer in the route's parameters, or edits that of `zoneMapId`. */
function ZoneEditorScreen(props) {
  const { navigation, route, field } = props;
  const { t } = useTranslation();
  const { zoneMapId } = route.params;
  const { context, inputStates } = useLayerContext(field, MAPPED_SOURCES);
  const zoneDraft = useZoneDraft(field.id, zoneMapId);
  // The version that the editor opened on: another user's edit must not replace the painting.
  const [savedZoneMap, setSavedZoneMap] = useState(null);
  const listedZoneMap = context.zoneMaps.find(({ id }) => id === zoneMapId);
  if (listedZoneMap && !savedZoneMap) setSavedZoneMap(listedZoneMap);

  useLayoutEffect(() => {
    if (zoneMapId) navigation.setOptions({ title: t('zones.edit') });
  }, [navigation, zoneMapId, t]);

  if (zoneMapId && !savedZoneMap)
    return <MissingZoneMap fieldId={field.id} {...inputStates.zoneMaps} />;
  if (!zoneDraft.isLoaded) return <LoadingState />;
  return (
    <ZoneEditor
      {...props}
      context={context}
      catalogState={inputStates.catalog}
      savedZoneMap={savedZoneMap}
      zoneDraft={zoneDraft}
    />
  );
}

export default withField(ZoneEditorScreen, { isEditor: true });

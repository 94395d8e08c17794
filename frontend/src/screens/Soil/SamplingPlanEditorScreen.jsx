import {
  MIN_PATTERN_POINT_COUNT,
  computeDistanceM,
  createPlanMarkers,
  createZoneLayer,
  findNearestCellIndex,
  getDayKey,
  placeSamplePoints,
  samplingPlanSchema,
  suggestPointCount,
} from '@barazda/core';
import { useMutation } from '@tanstack/react-query';
import { pairs, sum } from 'd3-array';
import { FormikProvider, useFormik } from 'formik';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ChoicePicker from '../../components/ChoicePicker';
import ErrorBanner from '../../components/ErrorBanner';
import NumberField from '../../components/NumberField';
import ScrollScreen from '../../components/ScrollScreen';
import SegmentedControl from '../../components/SegmentedControl';
import { useFields } from '../../hooks/fields/useFields';
import { useMarkers } from '../../hooks/markers/useMarkers';
import { useSamplingPlanActions } from '../../hooks/soil/useSamplingPlanActions';
import { useFormatters } from '../../hooks/useFormatters';
import { useZoneMaps } from '../../hooks/zones/useZoneMaps';
import RouteMap from '../Spatial/RouteMap';
import withField from '../withField';

const LAYOUTS = ['grid', 'byZone'];

function SamplingPlanEditorScreen({ navigation, field, grid }) {
  const { t } = useTranslation();
  const { formatArea, formatDistance } = useFormatters();
  const fieldId = field.id;
  const { fields } = useFields();
  const { markers, status: markerStatus } = useMarkers(fieldId);
  const { zoneMaps, status: zoneStatus, error: zoneError } = useZoneMaps(fieldId);
  const saving = useMutation({ mutationFn: useSamplingPlanActions(field).savePlan });
  const formik = useFormik({
    initialValues: { layout: 'grid', zoneMapId: null, pointCount: suggestPointCount(field.areaHa) },
    validationSchema: samplingPlanSchema,
    onSubmit: savePlan,
  });
  const { layout, zoneMapId, pointCount } = formik.values;
  const isByZone = layout === 'byZone';
  const zoneMap = isByZone ? (zoneMaps.find(({ id }) => id === zoneMapId) ?? zoneMaps[0]) : null;
  const zoneLayer = useMemo(() => zoneMap && createZoneLayer(t, zoneMap), [t, zoneMap]);
  const isComplete =
    samplingPlanSchema.isValidSync({ pointCount }) && Boolean(zoneMap || !isByZone);
  const positions = useMemo(
    () => (isComplete ? placeSamplePoints(grid, pointCount, zoneMap?.zoneIndexes) : []),
    [isComplete, grid, pointCount, zoneMap],
  );

  function savePlan() {
    const dayKey = getDayKey(Date.now(), field.timeZone);
    const getZoneLabel = ({ coordinates }) =>
      zoneLayer?.categories[zoneLayer.values[findNearestCellIndex(grid, coordinates)]];
    saving.mutate(
      createPlanMarkers({ field, fields, markers, dayKey, positions }).map((marker) => ({
        ...marker,
        note: getZoneLabel(marker.geometry),
      })),
      { onSuccess: () => navigation.popTo('Sampling', { fieldId }) },
    );
  }

  const count = positions.length;
  const footer = (
    <>
      <ErrorBanner error={saving.error} />
      <Button
        label={count > 0 ? t('soil.editor.save', { count }) : t('common.save')}
        isDisabled={(isByZone && !zoneMap) || markerStatus === 'loading'}
        isLoading={saving.isPending || saving.isSuccess}
        onPress={formik.submitForm}
      />
    </>
  );
  return (
    <FormikProvider value={formik}>
      <ScrollScreen footer={footer}>
        <SegmentedControl
          label={t('soil.editor.layout')}
          options={LAYOUTS.map((value) => ({ value, label: t(`soil.editor.${value}`) }))}
          value={layout}
          onChange={(value) => formik.setFieldValue('layout', value)}
        />
        {zoneMap ? (
          <ChoicePicker
            label={t('soil.editor.zoneMap')}
            hint={t('soil.editor.zoneMinimum')}
            options={zoneMaps.map(({ id, name }) => ({ value: id, label: name }))}
            value={zoneMap.id}
            onChange={(value) => formik.setFieldValue('zoneMapId', value)}
          />
        ) : null}
        {isByZone && zoneStatus === 'error' ? <ErrorBanner error={zoneError} /> : null}
        {isByZone && zoneStatus === 'ready' && !zoneMap ? (
          <Banner
            message={t('soil.editor.noZones')}
            actionLabel={t('soil.editor.createZones')}
            onAction={() => navigation.navigate('Zones', { fieldId })}
          />
        ) : null}
        <NumberField
          name="pointCount"
          inputMode="numeric"
          label={t('soil.editor.pointCount')}
          hint={
            count > 0 && count < MIN_PATTERN_POINT_COUNT
              ? t('soil.editor.fewPoints', { limit: MIN_PATTERN_POINT_COUNT })
              : undefined
          }
        />
        <Card>
          {count > 0 ? (
            <AppText variant="label">
              {t('soil.editor.summary', {
                area: formatArea(field.areaHa / count),
                distance: formatDistance(sum(pairs(positions, computeDistanceM))),
              })}
            </AppText>
          ) : null}
          <RouteMap
            label={t('soil.plans.map')}
            field={field}
            grid={grid}
            layer={zoneLayer}
            positions={positions}
          />
        </Card>
      </ScrollScreen>
    </FormikProvider>
  );
}

export default withField(SamplingPlanEditorScreen, { isEditor: true });

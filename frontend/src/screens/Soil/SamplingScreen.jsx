import { listSamplingPlans } from '@barazda/core';
import { useTranslation } from 'react-i18next';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import LoadingState from '../../components/LoadingState';
import ScrollScreen from '../../components/ScrollScreen';
import { useMarkers } from '../../hooks/markers/useMarkers';
import { createWalkParams } from '../../hooks/markers/useWalkTarget';
import MarkersErrorState from '../Markers/MarkersErrorState';
import SyncBanner from '../Sync/SyncBanner';
import withField from '../withField';
import SamplingPlanCard from './SamplingPlanCard';

function SamplingScreen({ navigation, field, grid, canEdit }) {
  const { t } = useTranslation();
  const fieldId = field.id;
  const { markers, status, error } = useMarkers(fieldId);
  if (status === 'loading') return <LoadingState />;

  const plans = listSamplingPlans(markers);
  const addPlan = () => navigation.navigate('SamplingPlanEditor', { fieldId });
  const addProps = canEdit && { actionLabel: t('soil.plans.add'), onAction: addPlan };
  const walkToMarker = (id) =>
    navigation.popTo('FieldView', { fieldId, ...createWalkParams({ id }) }, { merge: true });
  if (status === 'error') return <MarkersErrorState error={error} {...addProps} />;

  return (
    <>
      <SyncBanner />
      {plans.length === 0 ? (
        <EmptyState
          icon="flask-outline"
          title={t('soil.plans.empty.title')}
          hint={t(canEdit ? 'soil.plans.empty.hint' : 'soil.plans.empty.viewerHint')}
          {...addProps}
        />
      ) : (
        <ScrollScreen>
          {plans.map((plan) => (
            <SamplingPlanCard
              key={plan.name}
              field={field}
              grid={grid}
              plan={plan}
              onWalkTo={walkToMarker}
            />
          ))}
          {canEdit ? (
            <>
              <Button
                variant="secondary"
                icon="cloud-upload-outline"
                label={t('soil.plans.upload')}
                onPress={() => navigation.navigate('Uploads', { fieldId })}
              />
              <Button variant="text" icon="add" label={t('soil.plans.add')} onPress={addPlan} />
            </>
          ) : null}
        </ScrollScreen>
      )}
    </>
  );
}

export default withField(SamplingScreen);

import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ChoicePicker from '../../components/ChoicePicker';
import ErrorBanner from '../../components/ErrorBanner';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import SyncBadge from '../../components/sync/SyncBadge';
import { COLORS } from '../../constants/theme';
import { useConfirmedDeletion } from '../../hooks/fields/useConfirmedDeletion';
import { useSamplingPlanActions } from '../../hooks/soil/useSamplingPlanActions';
import { useFormatters } from '../../hooks/useFormatters';
import RouteMap from '../Spatial/RouteMap';

export default function SamplingPlanCard({ field, grid, plan, onWalkTo }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { deletePlan, canDeletePlan, shareLabTable } = useSamplingPlanActions(field);
  const confirmAndDeletePlan = useConfirmedDeletion('soil.plans.delete', deletePlan);
  const sharing = useMutation({ mutationFn: shareLabTable });
  const { name, markers } = plan;
  const syncStatus = ['failed', 'pending'].find((status) =>
    markers.some((marker) => marker.syncStatus === status),
  );
  const details = [
    t('soil.plans.pointCount', { count: markers.length }),
    formatDate(markers[0].createdAt, field.timeZone),
  ];

  return (
    <Card testID="sampling-plan">
      <ListRow
        icon="flask-outline"
        title={t('soil.plans.name', { name })}
        subtitle={details.join(' · ')}
        trailing={
          canDeletePlan(plan) ? (
            <IconButton
              icon="trash-outline"
              color={COLORS.error}
              label={t('soil.plans.delete.action')}
              onPress={() => confirmAndDeletePlan(plan)}
            />
          ) : null
        }
      >
        {syncStatus ? (
          <View style={styles.badge}>
            <SyncBadge syncStatus={syncStatus} />
          </View>
        ) : null}
      </ListRow>
      <RouteMap
        label={t('soil.plans.map')}
        field={field}
        grid={grid}
        positions={markers.map(({ geometry }) => geometry.coordinates)}
      />
      <Button icon="walk" label={t('soil.plans.start')} onPress={() => onWalkTo(markers[0].id)} />
      <ChoicePicker
        isCompact
        label={t('soil.plans.walkTo')}
        options={markers.map((marker) => ({
          value: marker.id,
          label: marker.name,
          subtitle: marker.note,
        }))}
        onChange={onWalkTo}
      />
      <AppText variant="secondary">{t('soil.plans.hint')}</AppText>
      <ErrorBanner error={sharing.error} />
      <Button
        variant="secondary"
        icon="download-outline"
        label={t('soil.plans.labTable')}
        isLoading={sharing.isPending}
        onPress={() => sharing.mutate(plan)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ badge: { alignSelf: 'flex-start' } });

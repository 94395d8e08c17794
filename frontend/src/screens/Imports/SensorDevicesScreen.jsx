import { getMetricLabel } from '@barazda/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card';
import DetailRow from '../../components/DetailRow';
import EmptyState from '../../components/EmptyState';
import ErrorBanner from '../../components/ErrorBanner';
import ListRow from '../../components/ListRow';
import LoadingState from '../../components/LoadingState';
import ScrollScreen from '../../components/ScrollScreen';
import GridMap from '../../components/field/GridMap';
import { RADII } from '../../constants/theme';
import { useLatestDeviceValues } from '../../hooks/imports/useLatestDeviceValues';
import { useMetricCatalog } from '../../hooks/readings/useMetricCatalog';
import { useFormatters } from '../../hooks/useFormatters';
import withField from '../withField';
import { KIND_ICONS } from './ImportSummaryRow';

function SensorDevicesScreen({ navigation, field, grid }) {
  const { t, i18n } = useTranslation();
  const { formatDateTime, formatQuantity } = useFormatters();
  const fieldId = field.id;
  const catalogState = useMetricCatalog(field);
  const { devices, error } = useLatestDeviceValues({ fieldId, ...catalogState });

  if (catalogState.status === 'loading') return <LoadingState />;
  if (devices.length === 0 && !catalogState.error) {
    return (
      <EmptyState
        icon={KIND_ICONS.sensor}
        title={t('imports.devices.emptyTitle')}
        hint={t('imports.devices.emptyHint')}
        actionLabel={t('imports.upload.title')}
        onAction={field.canEdit && (() => navigation.popTo('Uploads', { fieldId }))}
      />
    );
  }

  const openDevice = (deviceId) => navigation.navigate('SensorDevice', { fieldId, deviceId });
  const formatReading = ({ value, metric }) => formatQuantity(value, metric.unit);
  const pins = devices
    .filter(({ position }) => position)
    .map(({ id, name, position, readings: [reading] }) => ({
      id,
      name: reading ? `${formatReading(reading)} · ${name}` : name,
      geometry: { type: 'Point', coordinates: position },
    }));
  return (
    <ScrollScreen>
      <ErrorBanner error={catalogState.error ?? error} />
      {pins.length > 0 ? (
        <View testID="device-map" style={styles.map}>
          <GridMap
            field={field}
            grid={grid}
            layer={null}
            markers={pins}
            onSelectMarkers={([deviceId]) => openDevice(deviceId)}
          />
        </View>
      ) : null}
      {devices.map(({ id, name, position, lastMs, readings }) => (
        <Card key={id}>
          <ListRow
            icon={KIND_ICONS.sensor}
            title={name}
            subtitle={[
              t('imports.devices.lastReading', {
                time: formatDateTime(readings[0]?.timeMs ?? lastMs, field.timeZone),
              }),
              ...(position ? [] : [t('mapping.probe.wholeField')]),
            ].join(' · ')}
            onPress={() => openDevice(id)}
          />
          {readings.map((reading) => (
            <DetailRow
              key={reading.metric.key}
              label={getMetricLabel(reading.metric, i18n.language)}
              value={formatReading(reading)}
            />
          ))}
        </Card>
      ))}
    </ScrollScreen>
  );
}

export default withField(SensorDevicesScreen);

const styles = StyleSheet.create({
  map: { height: 260, borderRadius: RADII.card, overflow: 'hidden' },
});

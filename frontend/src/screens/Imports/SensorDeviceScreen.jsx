import { sensorDeviceSchema } from '@barazda/core';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import ErrorBanner from '../../components/ErrorBanner';
import LoadingState from '../../components/LoadingState';
import ScrollScreen from '../../components/ScrollScreen';
import { useMetricCatalog } from '../../hooks/readings/useMetricCatalog';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useSession } from '../../hooks/useSession';
import withField from '../withField';
import DeviceFields from './DeviceFields';
import { KIND_ICONS } from './ImportSummaryRow';

function DeviceForm({ field, grid, device, onSaved }) {
  const { t } = useTranslation();
  const { callFunction } = useSession();
  const [changes, setChanges] = useState({});
  const allowLeave = useDiscardGuard(Object.keys(changes).length > 0);
  const saving = useMutation({
    mutationFn: () =>
      callFunction('updateSensorDevice', { fieldId: field.id, deviceId: device.id, ...changes }),
    onSuccess: allowLeave,
  });
  const values = {
    name: device.name,
    position: device.isPlaced ? device.position : null,
    ...changes,
  };

  const footer = (
    <>
      <ErrorBanner error={saving.error} />
      <Button
        label={t('common.save')}
        isLoading={saving.isPending}
        isDisabled={values.position === undefined || !sensorDeviceSchema.isValidSync(values)}
        onPress={() => saving.mutate(undefined, { onSuccess: () => onSaved() })}
      />
    </>
  );
  return (
    <ScrollScreen footer={footer}>
      <Card>
        <DeviceFields
          field={field}
          grid={grid}
          device={values}
          hasFilePosition={device.filePosition !== null}
          onChange={(newChanges) => setChanges({ ...changes, ...newChanges })}
        />
      </Card>
      <AppText variant="secondary">{t('imports.devices.moveHint')}</AppText>
    </ScrollScreen>
  );
}

function SensorDeviceScreen({ navigation, route, field, grid, isOwner }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { user } = useSession();
  const { devices, status, error } = useMetricCatalog(field);
  const device = devices.find(({ id }) => id === route.params.deviceId);

  if (status === 'loading') return <LoadingState />;
  if (device && (isOwner || device.createdBy === user.uid)) {
    return <DeviceForm field={field} grid={grid} device={device} onSaved={navigation.goBack} />;
  }
  const hint = t(device ? 'imports.devices.readOnly' : 'imports.devices.missingHint');
  return (
    <EmptyState
      icon={KIND_ICONS.sensor}
      title={device?.name ?? t('imports.devices.missingTitle')}
      hint={error ? getErrorMessage(error) : hint}
      actionLabel={t('common.back')}
      onAction={navigation.goBack}
    />
  );
}

export default withField(SensorDeviceScreen, { isEditor: true });

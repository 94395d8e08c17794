import { MAX_LABEL_LENGTH } from '@barazda/core';
import { useTranslation } from 'react-i18next';
import TextField from '../../components/TextField';
import ProbePositionField from './ProbePositionField';

/** A sensor device's name and, unless `isPositionHidden`, its position. */
export default function DeviceFields({ device, onChange, isPositionHidden, ...positionProps }) {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        label={t('imports.devices.name')}
        value={device.name}
        maxLength={MAX_LABEL_LENGTH}
        selectTextOnFocus
        error={device.name.trim() ? undefined : t('errors.deviceNameRequired')}
        onChangeText={(name) => onChange({ name })}
      />
      {isPositionHidden ? null : (
        <ProbePositionField
          position={device.position}
          onChange={(position) => onChange({ position })}
          {...positionProps}
        />
      )}
    </>
  );
}

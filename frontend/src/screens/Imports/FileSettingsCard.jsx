import { TEXT_ENCODINGS } from '@barazda/core';
import { useTranslation } from 'react-i18next';
import Card from '../../components/Card';
import ChoicePicker from '../../components/ChoicePicker';
import MissingCodesField from './MissingCodesField';

const WHOLE_HOUR_OFFSETS = Array.from({ length: 27 }, (_, index) => index - 12)
  .filter(Boolean)
  .map((hours) => `${hours < 0 ? '-' : '+'}${String(Math.abs(hours)).padStart(2, '0')}:00`);
const FIXED_OFFSETS = [
  ...WHOLE_HOUR_OFFSETS,
  '-03:30',
  '+03:30',
  '+04:30',
  '+05:30',
  '+05:45',
  '+09:30',
  '+10:30',
].sort();

export default function FileSettingsCard({ timeZone: localZone, mapping, onChange, children }) {
  const { t } = useTranslation();
  const zones = new Set([localZone, 'UTC', ...FIXED_OFFSETS, mapping.timeZone]);
  const zoneOptions = [...zones].map((zone) => ({
    value: zone,
    label: zone.replace(/^[+-]/, 'UTC$&'),
    subtitle: zone === localZone ? t('mapping.settings.fieldZone') : undefined,
  }));

  return (
    <Card title={t('mapping.settings.title')}>
      <ChoicePicker
        label={t('mapping.settings.timeZone')}
        hint={t('mapping.settings.timeZoneHint')}
        options={zoneOptions}
        value={mapping.timeZone}
        onChange={(timeZone) => onChange({ timeZone })}
      />
      <MissingCodesField
        codes={mapping.missingCodes}
        onChange={(missingCodes) => onChange({ missingCodes })}
      />
      {mapping.encoding ? (
        <ChoicePicker
          isCompact
          label={t('mapping.settings.encoding')}
          hint={t('mapping.settings.encodingHint')}
          options={TEXT_ENCODINGS.map((value) => ({
            value,
            label: t(`mapping.settings.encodings.${value}`),
          }))}
          value={mapping.encoding}
          onChange={(encoding) => onChange({ encoding })}
        />
      ) : null}
      {children}
    </Card>
  );
}

import { PRESCRIPTION_FORMATS, getPrescriptionFileName, parseSeasonId } from '@barazda/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import CheckboxRow from '../../components/CheckboxRow';
import ChoicePicker from '../../components/ChoicePicker';
import { useExport } from '../../hooks/exports/useExport';
import { useFields } from '../../hooks/fields/useFields';
import { useTerminal } from '../../hooks/prescriptions/useTerminal';
import { useFormatters } from '../../hooks/useFormatters';
import ExportFooter from '../Exports/ExportFooter';

const ISOBUS_STEPS = ['copyTaskData', 'startTask'];
/** By export format, the keys of its instructions. */
const STEP_KEYS = {
  isoxml3: ISOBUS_STEPS,
  isoxml4: ISOBUS_STEPS,
  deere: ['copyRx', 'chooseColumn'],
  trimble: ['copyTrimble', 'chooseColumn'],
  mueller: ['copyShp', 'chooseColumn'],
  shapefile: ['copyFiles', 'chooseColumn'],
  geojson: ['openGeoJson'],
};

export default function TerminalCard({ field, prescription }) {
  const { t } = useTranslation();
  const { formatUnit } = useFormatters();
  const { fields, isFromCache } = useFields();
  const [exportFormat, setExportFormat] = useTerminal();
  const [isWholeYear, setIsWholeYear] = useState(false);
  const exporting = useExport();
  const { harvestYear } = parseSeasonId(prescription.seasonId);
  const name = getPrescriptionFileName(field, prescription);
  const scope = isWholeYear
    ? { exportType: 'yearPrescriptions', baseName: `Rx_${harvestYear}`, fields, harvestYear }
    : { exportType: 'prescription', baseName: name, field, prescription };

  return (
    <Card title={t('prescriptions.terminal.title')}>
      <ChoicePicker
        isCompact
        label={t('prescriptions.terminal.label')}
        options={PRESCRIPTION_FORMATS.map((value) => ({
          value,
          label: t(`prescriptions.terminal.formats.${value}`),
          subtitle: t(`prescriptions.terminal.hints.${value}`),
        }))}
        value={exportFormat}
        onChange={setExportFormat}
      />
      {STEP_KEYS[exportFormat]?.map((key) => (
        <AppText key={key}>
          {t(`prescriptions.terminal.steps.${key}`, {
            name,
            unit: formatUnit(prescription.rateUnit),
          })}
        </AppText>
      ))}
      <CheckboxRow
        title={t('prescriptions.terminal.wholeYear', { harvestYear })}
        subtitle={t('prescriptions.terminal.wholeYearHint')}
        isChecked={isWholeYear}
        onChange={setIsWholeYear}
      />
      <ExportFooter
        exporting={exporting}
        request={exportFormat && { ...scope, exportFormat }}
        isConnected={!(isWholeYear && isFromCache)}
      />
      <AppText variant="caption">{t('prescriptions.terminal.checkHint')}</AppText>
    </Card>
  );
}

import { createFileName } from '@barazda/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import CheckboxRow from '../../components/CheckboxRow';
import EmptyState from '../../components/EmptyState';
import ScrollScreen from '../../components/ScrollScreen';
import { useExport } from '../../hooks/exports/useExport';
import { useFields } from '../../hooks/fields/useFields';
import { usePrices } from '../../hooks/results/usePrices';
import { useResultsYear } from '../../hooks/results/useResultsYear';
import { usePreferences } from '../../hooks/usePreferences';
import { sortFields } from '../../utils/sortFields';
import Columns, { COLUMNS_PAGE_STYLE } from '../Analysis/Columns';
import ExportFooter from '../Exports/ExportFooter';
import FarmLoader from '../Fields/FarmLoader';
import FieldPicker from '../Fields/FieldPicker';
import HeaderYearSwitch from '../Seasons/HeaderYearSwitch';

function ReportForm({ fields, fieldId }) {
  const { t } = useTranslation();
  const { locale } = usePreferences();
  const exporting = useExport();
  const { isFromCache } = useFields();
  const [harvestYear, setHarvestYear] = useResultsYear(fields);
  const [selectedIds, setSelectedIds] = useState(fieldId ? [fieldId] : fields.map(({ id }) => id));
  const [hasMoney, setHasMoney] = useState(false);
  const { prices, status, error } = usePrices(hasMoney);
  const selectedFields = sortFields(
    fields.filter(({ id }) => selectedIds.includes(id)),
    { locale },
  );
  const isReady = selectedFields.length > 0 && status === 'ready' && !error;
  const request = isReady && {
    exportType: 'report',
    baseName: createFileName(
      t('results.report.title'),
      selectedFields.length === 1 ? selectedFields[0].name : '',
      String(harvestYear),
    ),
    fields: selectedFields,
    harvestYear,
    prices,
  };

  return (
    <ScrollScreen
      contentStyle={COLUMNS_PAGE_STYLE}
      footer={<ExportFooter exporting={exporting} request={request} isConnected={!isFromCache} />}
    >
      <HeaderYearSwitch harvestYear={harvestYear} onChange={setHarvestYear} />
      <AppText variant="secondary">{t('results.report.hint')}</AppText>
      <Columns>
        <FieldPicker
          hasMap
          label={t('results.report.fields')}
          fields={fields}
          year={harvestYear}
          selectedIds={selectedIds}
          onChange={setSelectedIds}
        />
        {selectedFields.some(({ role }) => role === 'owner') ? (
          <Card>
            <CheckboxRow
              icon="cash-outline"
              title={t('results.report.includeMoney')}
              subtitle={t('results.report.includeMoneyHint')}
              isChecked={hasMoney}
              onChange={setHasMoney}
            />
          </Card>
        ) : null}
      </Columns>
    </ScrollScreen>
  );
}

export default function ReportScreen({ route }) {
  const { t } = useTranslation();
  const renderForm = (fields) =>
    fields.length > 0 ? (
      <ReportForm fields={fields} fieldId={route.params?.fieldId} />
    ) : (
      <EmptyState
        icon="document-text-outline"
        title={t('exports.noFields')}
        hint={t('exports.noFieldsHint')}
      />
    );
  return <FarmLoader>{renderForm}</FarmLoader>;
}

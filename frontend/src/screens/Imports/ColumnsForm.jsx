import { BAND_ROLES, COLUMN_ROLES, mappingSchema } from '@barazda/core';
import { FormikProvider, useFormik } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import ScrollScreen from '../../components/ScrollScreen';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import ColumnCard from './ColumnCard';
import {
  assignColumnRole,
  clearStaleQuantities,
  getConfirmedColumns,
  replaceColumnRoles,
} from './columnRoles';

export default function ColumnsForm({ preview, onApply }) {
  const { t } = useTranslation();
  const [expandedIndex, setExpandedIndex] = useState(null);
  const form = useFormik({
    initialValues: { columns: getConfirmedColumns(preview) },
    validationSchema: mappingSchema,
    onSubmit: (values) => {
      allowLeave();
      onApply(clearStaleQuantities(values.columns, form.initialValues.columns));
    },
  });
  const allowLeave = useDiscardGuard(form.dirty);
  const { columns } = form.values;
  const setColumns = (newColumns) => form.setFieldValue('columns', newColumns);

  const footer = (
    <>
      {form.submitCount > 0 && !form.isValid ? (
        <Banner tone="error" message={t('mapping.columns.invalid')} />
      ) : null}
      <Button label={t('mapping.columns.apply')} onPress={form.submitForm} />
    </>
  );
  return (
    <FormikProvider value={form}>
      <ScrollScreen footer={footer}>
        <AppText variant="secondary">
          {t(preview.isRaster ? 'rasters.bandsHint' : 'mapping.columns.hint')}
        </AppText>
        {form.initialValues.columns.filter(({ role }) => role === 'measurement').length > 1 ? (
          <Button
            isCompact
            variant="secondary"
            label={t('mapping.columns.skipAll')}
            onPress={() => setColumns(replaceColumnRoles(columns, { measurement: 'ignore' }))}
          />
        ) : null}
        {columns.map((column, index) => (
          <ColumnCard
            key={index}
            index={index}
            column={column}
            fileColumn={preview.columns[index]}
            roles={preview.isRaster ? BAND_ROLES : COLUMN_ROLES}
            isExpanded={index === expandedIndex || Boolean(form.errors.columns?.[index])}
            onToggle={() => setExpandedIndex(index === expandedIndex ? null : index)}
            onFocus={() => setExpandedIndex(index)}
            onChangeRole={(role) => setColumns(assignColumnRole(columns, index, role))}
          />
        ))}
      </ScrollScreen>
    </FormikProvider>
  );
}

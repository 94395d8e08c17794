import { mappingSchema } from '@barazda/core';
import { FormikProvider, useFormik } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import ScrollScreen from '../../components/ScrollScreen';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import ColumnCard from './ColumnCard';
import { assignColumnRole, replaceColumnRoles } from './columnRoles';

export default function ImportColumnsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { fileColumns, mapping } = route.params;
  const [expandedIndex, setExpandedIndex] = useState(null);
  const form = useFormik({
    initialValues: { columns: mapping.columns },
    validationSchema: mappingSchema,
    onSubmit: (values) => {
      allowLeave();
      navigation.popTo('ImportPreview', { mapping: { ...mapping, ...values } }, { merge: true });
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
        <AppText variant="secondary">{t('mapping.columns.hint')}</AppText>
        {mapping.columns.filter(({ role }) => role === 'measurement').length > 1 ? (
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
            fileColumn={fileColumns[index]}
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

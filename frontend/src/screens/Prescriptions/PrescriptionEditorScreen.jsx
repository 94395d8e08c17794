import { FormikProvider } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ChoicePicker from '../../components/ChoicePicker';
import ErrorBanner from '../../components/ErrorBanner';
import FormTextField from '../../components/FormTextField';
import ScrollScreen from '../../components/ScrollScreen';
import { usePrescriptionForm } from '../../hooks/prescriptions/usePrescriptionForm';
import { usePrescriptions } from '../../hooks/prescriptions/usePrescriptions';
import { useRecordActions } from '../../hooks/records/useRecordActions';
import { useZoneMaps } from '../../hooks/zones/useZoneMaps';
import Columns, { COLUMNS_PAGE_STYLE } from '../Analysis/Columns';
import withField from '../withField';
import MissingState from './MissingState';
import PrescriptionMap from './PrescriptionMap';
import RatesCard from './RatesCard';
import TotalsText from './TotalsText';
import UntreatedAreasCard from './UntreatedAreasCard';
import { listSeasonOptions } from './seasonLabels';

function PrescriptionEditor({ navigation, field, grid, zoneMap, prescription }) {
  const { t } = useTranslation();
  const fieldId = field.id;
  const form = usePrescriptionForm({
    field,
    grid,
    zoneMap,
    prescription,
    onSaved: ({ id }) =>
      navigation[prescription ? 'popTo' : 'replace']('Prescription', {
        fieldId,
        prescriptionId: id,
      }),
  });
  const { formik, totals, untreatedMarkers } = form;
  const footer = (
    <>
      <TotalsText totals={totals} rateUnit={formik.values.rateUnit} />
      {formik.submitCount > 0 && !formik.isValid ? (
        <Banner tone="error" message={t('prescriptions.editor.invalid')} />
      ) : null}
      <ErrorBanner error={form.saveError} />
      <Button
        label={t('prescriptions.editor.save')}
        isLoading={form.isSaving}
        onPress={form.submitForm}
      />
    </>
  );
  const map = (
    <Card title={zoneMap.name}>
      <PrescriptionMap
        field={field}
        grid={grid}
        zoneMap={zoneMap}
        untreatedMarkers={untreatedMarkers}
      />
    </Card>
  );
  return (
    <FormikProvider value={formik}>
      <ScrollScreen contentStyle={COLUMNS_PAGE_STYLE} footer={footer}>
        <Columns>
          {map}
          <>
            <Card>
              <FormTextField
                name="product"
                label={t('prescriptions.editor.product')}
                placeholder={t('prescriptions.editor.productPlaceholder')}
                autoCorrect={false}
              />
              <ChoicePicker
                label={t('prescriptions.editor.season')}
                options={listSeasonOptions(t, field, formik.initialValues.seasonId)}
                value={formik.values.seasonId}
                onChange={(seasonId) => formik.setFieldValue('seasonId', seasonId)}
              />
            </Card>
            <RatesCard form={form} zoneMap={zoneMap} />
            <UntreatedAreasCard
              fieldId={fieldId}
              form={form}
              onAddMarker={() => navigation.navigate('MarkerEditor', { fieldId })}
            />
          </>
        </Columns>
      </ScrollScreen>
    </FormikProvider>
  );
}

/** The route has the `zoneMapId` of a new prescription, or the `prescriptionId` to edit. */
function PrescriptionEditorScreen({ route, ...editorProps }) {
  const { field } = editorProps;
  const { zoneMapId, prescriptionId } = route.params;
  const { zoneMaps, ...zoneMapState } = useZoneMaps(field.id, !prescriptionId);
  const { prescriptions, ...prescriptionState } = usePrescriptions(field, Boolean(prescriptionId));
  const { canModify } = useRecordActions(field);

  // Rates are typed for the zones on the screen, so later versions of either record are ignored.
  const prescription = prescriptions.find(({ id }) => id === prescriptionId);
  const zoneMap = prescription?.zoneMap ?? zoneMaps.find(({ id }) => id === zoneMapId);
  const [opened, setOpened] = useState(null);
  if (zoneMap && !opened) setOpened({ zoneMap, prescription });

  if (!opened) return <MissingState {...(prescriptionId ? prescriptionState : zoneMapState)} />;
  if (opened.prescription && !canModify(opened.prescription)) {
    return <MissingState status="error" error={{ reason: 'forbidden' }} />;
  }
  return <PrescriptionEditor {...editorProps} {...opened} />;
}

export default withField(PrescriptionEditorScreen, { isEditor: true });

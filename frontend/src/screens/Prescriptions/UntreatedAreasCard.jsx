import { useTranslation } from 'react-i18next';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import CheckboxRow from '../../components/CheckboxRow';
import ErrorBanner from '../../components/ErrorBanner';
import { useMarkers } from '../../hooks/markers/useMarkers';

export default function UntreatedAreasCard({ fieldId, form, onAddMarker }) {
  const { t } = useTranslation();
  const { markers, status, error } = useMarkers(fieldId);
  const { savedMarkers, untreatedMarkers, setUntreatedMarkers } = form;
  const polygonMarkers = markers.filter(({ kind }) => kind === 'polygon');
  const includesMarker = (list, marker) => list.some(({ id }) => id === marker.id);
  // The prescription's copy of a marker outlives the marker.
  const choices = [
    ...polygonMarkers,
    ...savedMarkers.filter((marker) => !includesMarker(polygonMarkers, marker)),
  ];
  const toggleMarker = (marker, isChecked) =>
    setUntreatedMarkers(
      isChecked
        ? [...untreatedMarkers, marker]
        : untreatedMarkers.filter(({ id }) => id !== marker.id),
    );
  return (
    <Card title={t('prescriptions.editor.untreated')}>
      <AppText variant="secondary">{t('prescriptions.editor.untreatedHint')}</AppText>
      <ErrorBanner error={status === 'error' ? error : null} />
      {choices.map((marker) => (
        <CheckboxRow
          key={marker.id}
          title={marker.name}
          isChecked={includesMarker(untreatedMarkers, marker)}
          onChange={(isChecked) => toggleMarker(marker, isChecked)}
        />
      ))}
      <Button
        variant="secondary"
        icon="add"
        label={t('prescriptions.editor.markArea')}
        onPress={onAddMarker}
      />
    </Card>
  );
}

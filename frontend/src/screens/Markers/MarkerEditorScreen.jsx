import { decodeGeometry } from '@barazda/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import MissingRecord from '../../components/MissingRecord';
import { useMarkers } from '../../hooks/markers/useMarkers';
import { useRecordActions } from '../../hooks/records/useRecordActions';
import withField from '../withField';
import MarkerEditor from './MarkerEditor';
import MarkersErrorState from './MarkersErrorState';

function MarkerEditorScreen({ navigation, route, field, grid }) {
  const { t } = useTranslation();
  const { markerId, initialGeometry, initialName } = route.params;
  const { markers, status, error } = useMarkers(field.id);
  const { canModify } = useRecordActions(field);

  // A save sends what differs from the version that was opened, so later versions are ignored.
  const listedMarker = markers.find(({ id }) => id === markerId);
  const [marker, setMarker] = useState(listedMarker);
  if (listedMarker && !marker) setMarker(listedMarker);

  if (markerId && !(marker && canModify(marker))) {
    if (status === 'error') return <MarkersErrorState error={error} />;
    return (
      <MissingRecord
        isLoading={status === 'loading'}
        icon="location-outline"
        title={marker ? t('errors.forbidden') : t('markers.editor.missingTitle')}
      />
    );
  }
  return (
    <MarkerEditor
      navigation={navigation}
      field={field}
      grid={grid}
      marker={marker}
      otherMarkers={markers.filter(({ id }) => id !== markerId)}
      initialGeometry={decodeGeometry(initialGeometry)}
      initialName={initialName}
    />
  );
}

export default withField(MarkerEditorScreen, { isEditor: true });

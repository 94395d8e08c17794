import { decodeGeometry } from '@barazda/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import EmptyState from '../../components/EmptyState';
import LoadingState from '../../components/LoadingState';
import { useMarkers } from '../../hooks/markers/useMarkers';
import { useRecordActions } from '../../hooks/records/useRecordActions';
import withField from '../withField';
import MarkerEditor from './MarkerEditor';

function MarkerEditorScreen({ navigation, route, field, grid }) {
  const { t } = useTranslation();
  const { markerId, initialGeometry, initialName } = route.params;
  const { markers, status } = useMarkers(field.id);
  const { canModify } = useRecordActions(field);

  // The last known version keeps the form open if someone else deletes the marker meanwhile.
  const listedMarker = markers.find(({ id }) => id === markerId);
  const [marker, setMarker] = useState(listedMarker);
  if (listedMarker && listedMarker.updatedAt !== marker?.updatedAt) setMarker(listedMarker);

  if (markerId && !(marker && canModify(marker))) {
    if (status === 'loading') return <LoadingState />;
    return (
      <EmptyState
        icon="location-outline"
        tone="warning"
        title={marker ? t('errors.forbidden') : t('markers.editor.missingTitle')}
        actionLabel={t('common.back')}
        onAction={navigation.goBack}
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

export default withField(MarkerEditorScreen);

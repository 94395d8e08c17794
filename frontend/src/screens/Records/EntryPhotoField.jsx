import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import InputGroup from '../../components/InputGroup';
import { SPACING } from '../../constants/theme';
import { useErrorMessage } from '../../hooks/useErrorMessage';
import { useSession } from '../../hooks/useSession';
import EventPhoto from './EventPhoto';
import PhotoView from './PhotoView';

const ORIGIN_ICONS = { camera: 'camera-outline', library: 'images-outline' };
const PREVIEW_HEIGHT = 180;

/**
 * `value` is a new base64 photo, null for none, or undefined for the one that `event` has.
 * `picker` is the mutation that picks a photo from an origin.
 */
export default function EntryPhotoField({ event, value, picker, onRemove }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { user } = useSession();

  if (value || (value === undefined && event?.photoUrl)) {
    return (
      <InputGroup label={t('records.photo.label')}>
        <View>
          {value ? (
            <PhotoView photoBase64={value} height={PREVIEW_HEIGHT} />
          ) : (
            <EventPhoto event={event} height={PREVIEW_HEIGHT} />
          )}
          <IconButton
            variant="floating"
            icon="trash-outline"
            label={t('records.photo.remove')}
            onPress={onRemove}
            style={styles.remove}
          />
        </View>
      </InputGroup>
    );
  }
  // Only an entry's author can store its photo.
  if (event && event.createdBy !== user.uid) return null;

  return (
    <InputGroup
      label={t('records.photo.label')}
      error={picker.error && getErrorMessage(picker.error)}
    >
      <View style={styles.origins}>
        {Object.entries(ORIGIN_ICONS).map(([origin, icon]) => (
          <Button
            key={origin}
            isCompact
            variant="secondary"
            icon={icon}
            label={t(`records.photo.${origin}`)}
            isLoading={picker.isPending && picker.variables === origin}
            onPress={() => picker.mutate(origin)}
            style={styles.origin}
          />
        ))}
      </View>
    </InputGroup>
  );
}

const styles = StyleSheet.create({
  origins: { flexDirection: 'row', gap: SPACING.small },
  origin: { flex: 1 },
  remove: { position: 'absolute', top: SPACING.small, right: SPACING.small },
});

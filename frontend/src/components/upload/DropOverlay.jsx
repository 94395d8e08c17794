import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { COLORS, RADII } from '../../constants/theme';
import EmptyState from '../EmptyState';

/** Covers its parent while files for an `upload` from `useFileUpload` are dragged over the window. */
export default function DropOverlay({ upload }) {
  const { t } = useTranslation();
  if (!upload.isDragging) return null;
  return (
    <EmptyState
      icon="cloud-upload-outline"
      title={t('imports.upload.dropHere')}
      style={[StyleSheet.absoluteFill, styles.overlay]}
    />
  );
}

const styles = StyleSheet.create({
  overlay: {
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: COLORS.accent,
    borderRadius: RADII.card,
    backgroundColor: COLORS.card,
    opacity: 0.95,
    pointerEvents: 'none',
  },
});

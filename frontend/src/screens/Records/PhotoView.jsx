import { Image } from 'expo-image';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppModal from '../../components/AppModal';
import Touchable from '../../components/Touchable';
import { COLORS, RADII } from '../../constants/theme';
import PhotoViewer from './PhotoViewer';

/** A base64 JPEG at full width, in its own proportions unless `height` is given. A tap enlarges it. */
export default function PhotoView({ photoBase64, height }) {
  const { t } = useTranslation();
  const [aspectRatio, setAspectRatio] = useState(4 / 3);
  const [isEnlarged, setIsEnlarged] = useState(false);
  const source = useMemo(() => ({ uri: `data:image/jpeg;base64,${photoBase64}` }), [photoBase64]);
  const closeViewer = () => setIsEnlarged(false);
  const imageProps = {
    accessible: true,
    accessibilityLabel: t('records.photo.description'),
    source,
    contentFit: 'contain',
    // The library's disk cache is shared by all users of the device.
    cachePolicy: 'none',
  };

  return (
    <>
      <Touchable aria-label={t('records.photo.enlarge')} onPress={() => setIsEnlarged(true)}>
        <Image
          {...imageProps}
          onLoad={(image) => setAspectRatio(image.source.width / image.source.height)}
          style={[styles.photo, height ? { height } : { aspectRatio }]}
        />
      </Touchable>
      <AppModal isOpen={isEnlarged} label={t('records.photo.label')} onRequestClose={closeViewer}>
        <PhotoViewer imageProps={imageProps} aspectRatio={aspectRatio} onClose={closeViewer} />
      </AppModal>
    </>
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', borderRadius: RADII.input, backgroundColor: COLORS.cardBorder },
});

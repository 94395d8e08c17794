import { Image } from 'expo-image';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { COLORS, RADII } from '../../constants/theme';

/** A base64 JPEG at full width, in its own proportions unless `height` is given. */
export default function PhotoView({ photoBase64, height }) {
  const { t } = useTranslation();
  const [aspectRatio, setAspectRatio] = useState(4 / 3);
  const source = useMemo(() => ({ uri: `data:image/jpeg;base64,${photoBase64}` }), [photoBase64]);
  return (
    <Image
      accessible
      accessibilityLabel={t('records.photo.description')}
      source={source}
      contentFit="contain"
      // The library's disk cache is shared by all users of the device.
      cachePolicy="none"
      onLoad={(image) => setAspectRatio(image.source.width / image.source.height)}
      style={[styles.photo, height ? { height } : { aspectRatio }]}
    />
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', borderRadius: RADII.input, backgroundColor: COLORS.cardBorder },
});

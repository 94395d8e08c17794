import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAP_COLORS } from '../../constants/mapColors';
import { COLORS, SPACING } from '../../constants/theme';
import AppText from '../AppText';
import ImageryNotice from './ImageryNotice';
import ScaleBar from './ScaleBar';

function MapFooter({ metersPerPixel, attribution, notice }) {
  return (
    <View style={styles.footer}>
      <View style={styles.passive}>
        <ScaleBar metersPerPixel={metersPerPixel} />
      </View>
      <View style={styles.credits}>
        {notice ? <ImageryNotice notice={notice} /> : null}
        {attribution ? (
          <View style={[styles.passive, styles.attribution]}>
            <AppText variant="caption" color={COLORS.text} style={styles.attributionText}>
              {attribution}
            </AppText>
          </View>
        ) : null}
      </View>
    </View>
  );
}

export default memo(MapFooter);

const styles = StyleSheet.create({
  footer: {
    position: 'absolute',
    left: SPACING.small,
    right: SPACING.small,
    bottom: 6,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: SPACING.small,
    pointerEvents: 'box-none',
  },
  passive: { pointerEvents: 'none' },
  credits: { flex: 1, alignItems: 'flex-end', gap: SPACING.tiny, pointerEvents: 'box-none' },
  attribution: { paddingHorizontal: 6, borderRadius: 8, backgroundColor: MAP_COLORS.panel },
  attributionText: { fontSize: 10, textAlign: 'right' },
});

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Chip from '../../components/Chip';
import { SHADOWS, SPACING } from '../../constants/theme';
import { useStoredTrack } from '../../hooks/boundaries/useStoredTrack';

/** The ways to begin a boundary other than tapping: find its place, or record it with GPS. */
export default function StartActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { hasTrack } = useStoredTrack();
  return (
    <View style={styles.row}>
      <Chip
        role="button"
        icon="search"
        label={t('common.search')}
        onPress={() => navigation.navigate('PlaceSearch')}
        style={styles.action}
      />
      <Chip
        role="button"
        icon="walk"
        label={t(hasTrack ? 'boundaryWalk.continue' : 'boundaryWalk.open')}
        isSelected={hasTrack}
        onPress={() => navigation.navigate('BoundaryWalk')}
        style={styles.action}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, pointerEvents: 'box-none' },
  action: { borderWidth: 0, paddingHorizontal: SPACING.medium, ...SHADOWS.floating },
});

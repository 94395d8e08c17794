import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Chip from '../../components/Chip';
import { SHADOWS, SPACING } from '../../constants/theme';

/** The ways to begin a boundary other than tapping: find its place, or record it with GPS. */
export default function StartActions({ hasTrack, onWalk }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { params } = useRoute();
  return (
    <View style={styles.row}>
      <Chip
        role="button"
        icon="search"
        label={t('common.search')}
        onPress={() => navigation.navigate('PlaceSearch', params)}
        style={styles.action}
      />
      <Chip
        role="button"
        icon="walk"
        label={t(hasTrack ? 'boundaryWalk.continue' : 'boundaryWalk.open')}
        isSelected={hasTrack}
        onPress={onWalk}
        style={styles.action}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, pointerEvents: 'box-none' },
  action: { borderWidth: 0, paddingHorizontal: SPACING.medium, ...SHADOWS.floating },
});

import { StyleSheet, View } from 'react-native';
import Badge from '../../components/Badge';
import SectionTitle from '../../components/SectionTitle';
import { SPACING } from '../../constants/theme';

export default function CardHeader({ title, badgeLabel }) {
  return (
    <View style={styles.header}>
      <SectionTitle>{title}</SectionTitle>
      {badgeLabel ? <Badge tone="info" label={badgeLabel} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.tiny,
  },
});

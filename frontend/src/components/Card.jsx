import { StyleSheet, View } from 'react-native';
import { COLORS, RADII, SHADOWS, SPACING } from '../constants/theme';
import SectionTitle from './SectionTitle';
import Touchable from './Touchable';

/** Children are spaced 12 points apart. With `onPress` the whole card is a button. */
export default function Card({ title, style, children, ...containerProps }) {
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <Container style={[styles.card, style]} {...containerProps}>
      {title ? <SectionTitle>{title}</SectionTitle> : null}
      {children}
    </Container>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.medium,
    padding: SPACING.page,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: COLORS.cardBorder,
    backgroundColor: COLORS.card,
    ...SHADOWS.card,
  },
});

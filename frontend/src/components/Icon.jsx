import Ionicons from '@expo/vector-icons/Ionicons';
import { COLORS } from '../constants/theme';

/** A decorative Ionicon, hidden from screen readers. */
export default function Icon({ name, size = 20, color = COLORS.primary, style }) {
  return <Ionicons aria-hidden name={name} size={size} color={color} style={style} />;
}

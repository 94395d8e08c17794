import { Image } from 'react-native';
import logoImage from '../../assets/logo.png';

/** Decorative: the app's name always stands beside it. */
export default function Logo({ size }) {
  return <Image source={logoImage} style={{ width: size, height: size }} aria-hidden />;
}

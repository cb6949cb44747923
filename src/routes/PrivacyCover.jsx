import { StyleSheet } from 'react-native';

import BrandPanel from '../components/BrandPanel';
import LogoTile from '../components/LogoTile';

/** Hides the app in the task switcher, and until the lock has been decided. */
const PrivacyCover = () => (
  <BrandPanel style={styles.cover} variant="page">
    <LogoTile />
  </BrandPanel>
);

export default PrivacyCover;

const styles = StyleSheet.create({
  cover: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

import { StyleSheet } from 'react-native';

import { radii, shadows, spacing } from '../../theme';
import BrandTile from './BrandTile';

/** The large BrandTile at the top of a screen. */
const BrandHero = tileProps => <BrandTile {...tileProps} style={styles.hero} />;

export default BrandHero;

const styles = StyleSheet.create({
  hero: {
    ...shadows.button,
    alignSelf: 'center',
    borderRadius: radii.hero,
    marginVertical: spacing.xs,
    width: '78%',
  },
});

import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../theme';
import Gradient from './Gradient';

/** The navy-to-teal surface with faint rings: a `card`, or a full-width `page`. */
const BrandPanel = ({ variant = 'card', style, children }) => {
  const isPage = variant === 'page';

  return (
    <View style={[styles.panel, !isPage && styles.card, style]}>
      <View style={styles.decoration}>
        <Gradient isDiagonal={isPage} />
        <View
          style={[
            styles.ring,
            isPage ? styles.pageTopRing : styles.cardTopRing,
          ]}
        />
        <View
          style={[
            styles.ring,
            isPage ? styles.pageSideRing : styles.cardBottomRing,
          ]}
        />
      </View>
      {children}
    </View>
  );
};

export default BrandPanel;

const styles = StyleSheet.create({
  panel: { backgroundColor: colors.primary, overflow: 'hidden' },
  card: { borderRadius: radii.hero, padding: spacing.lg + spacing.xs },
  decoration: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  ring: {
    aspectRatio: 1,
    borderColor: colors.ringOnDark,
    borderRadius: radii.pill,
    position: 'absolute',
  },
  cardTopRing: { borderWidth: 22, right: -40, top: -50, width: 170 },
  cardBottomRing: { borderWidth: 14, bottom: -50, right: 40, width: 100 },
  pageTopRing: { borderWidth: 30, right: -90, top: -70, width: 260 },
  pageSideRing: { borderWidth: 24, left: -90, top: 210, width: 180 },
});

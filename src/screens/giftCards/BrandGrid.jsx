import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Touchable from '../../components/Touchable';
import { spacing } from '../../theme';
import BrandTile from './BrandTile';

// The window's width, in unscaled text units, below which names need a full row.
const MIN_TWO_COLUMN_WIDTH = 240;

const BrandGrid = ({ brands }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fontScale, width } = useWindowDimensions();
  const isSingleColumn = width / fontScale < MIN_TWO_COLUMN_WIDTH;

  const renderBrand = ({ id, name, category, color, denominations }) => {
    const cheapest = denominations.find(({ isInStock }) => isInStock);

    return (
      <Touchable
        key={id}
        onPress={() => navigation.navigate('GiftCardBrand', { brandId: id })}
        style={[styles.cell, isSingleColumn && styles.fullWidth]}
      >
        <BrandTile
          brandId={id}
          category={category}
          color={color}
          name={name}
          style={[styles.tile, !cheapest && styles.soldOut]}
        />
        <AppText variant="label">{name}</AppText>
        {cheapest ? (
          <AppText color="textSecondary" variant="caption">
            {t('giftCards.lowestPrice', cheapest)}
          </AppText>
        ) : (
          <View style={styles.badge}>
            <Badge label={t('giftCards.soldOut')} tone="pending" />
          </View>
        )}
      </Touchable>
    );
  };

  return <View style={styles.grid}>{brands.map(renderBrand)}</View>;
};

export default BrandGrid;

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.lg,
  },
  cell: { gap: 2, width: '48.3%' },
  fullWidth: { width: '100%' },
  tile: { marginBottom: spacing.xs },
  soldOut: { opacity: 0.4 },
  badge: { alignItems: 'flex-start' },
});

import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import AppText from '../../components/AppText';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import { useRelativeDate } from '../../hooks/useRelativeDate';
import { spacing } from '../../theme';
import { formatMoney } from '../../utils/money';
import BrandTile from './BrandTile';

const GiftCardRow = ({ giftCard }) => {
  const navigation = useNavigation();
  const formatDate = useRelativeDate('dates.dayAndTime');

  return (
    <ListGroup style={styles.card}>
      <ListRow
        leading={
          <BrandTile {...giftCard} name={giftCard.brand} style={styles.tile} />
        }
        onPress={() =>
          navigation.navigate('GiftCode', { giftCardId: giftCard.id })
        }
        subtitle={formatDate(giftCard.createdAt)}
        title={giftCard.brand}
        trailing={
          <AppText variant="strong">
            {formatMoney(giftCard.denominationCents)}
          </AppText>
        }
      />
    </ListGroup>
  );
};

export default GiftCardRow;

const styles = StyleSheet.create({
  card: { marginHorizontal: spacing.lg, marginTop: spacing.md },
  tile: { borderRadius: spacing.sm, width: 80 },
});

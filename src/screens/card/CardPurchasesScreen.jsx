import { useTranslation } from 'react-i18next';

import { useGetMovementsInfiniteQuery } from '../../api/movementsApi';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import PagedListScreen from '../../components/PagedListScreen';
import { groupByDay } from '../movements/groupByDay';
import MovementListRow from '../movements/MovementListRow';

const renderRow = ({ item }) => <MovementListRow {...item} />;
const getRowKey = ({ movement }) => movement.id;

const CardPurchasesScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const query = useGetMovementsInfiniteQuery({ type: 'cardPurchase' });
  const movements = query.data?.pages.flatMap(({ items }) => items);

  return (
    <PagedListScreen
      emptyState={
        <EmptyState
          action={
            <Button
              label={t('card.goToCard')}
              onPress={() => navigation.goBack()}
              variant="outline"
            />
          }
          icon="shopping-cart"
          message={t('card.noPurchasesMessage')}
          title={t('card.noPurchasesTitle')}
        />
      }
      errorTitle={t('card.purchasesFailed')}
      keyExtractor={getRowKey}
      query={query}
      renderItem={renderRow}
      rows={movements && groupByDay(movements)}
      title={t('card.purchases')}
    />
  );
};

export default CardPurchasesScreen;

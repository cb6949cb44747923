import { useTranslation } from 'react-i18next';

import { useGetMovementsInfiniteQuery } from '../../api/movementsApi';
import { listPageItems } from '../../api/paging';
import PagedListScreen from '../../components/PagedListScreen';
import { groupByDay } from '../movements/groupByDay';
import MovementListRow from '../movements/MovementListRow';

const renderRow = ({ item }) => <MovementListRow {...item} />;
const getRowKey = ({ movement }) => movement.id;

const CardPurchasesScreen = () => {
  const { t } = useTranslation();
  const query = useGetMovementsInfiniteQuery({ type: 'cardPurchase' });
  const movements = listPageItems(query.data?.pages);

  return (
    <PagedListScreen
      emptyState={{
        icon: 'shopping-cart',
        title: t('card.noPurchasesTitle'),
        message: t('card.noPurchasesMessage'),
        backLabel: t('card.goToCard'),
      }}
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

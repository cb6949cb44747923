import { useTranslation } from 'react-i18next';

import { useGetGiftCardsInfiniteQuery } from '../../api/giftCardsApi';
import { listPageItems } from '../../api/paging';
import PagedListScreen from '../../components/PagedListScreen';
import GiftCardRow from './GiftCardRow';

const renderRow = ({ item }) => <GiftCardRow giftCard={item} />;
const getRowKey = ({ id }) => id;

const MyGiftCardsScreen = () => {
  const { t } = useTranslation();
  const query = useGetGiftCardsInfiniteQuery();

  return (
    <PagedListScreen
      emptyState={{
        icon: 'gift',
        tone: 'violet',
        title: t('giftCards.noneTitle'),
        message: t('giftCards.noneMessage'),
        backLabel: t('giftCards.showAll'),
      }}
      errorTitle={t('giftCards.mineFailed')}
      keyExtractor={getRowKey}
      query={query}
      renderItem={renderRow}
      rows={listPageItems(query.data?.pages)}
      title={t('giftCards.mine')}
    />
  );
};

export default MyGiftCardsScreen;

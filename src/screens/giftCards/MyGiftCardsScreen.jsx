import { useTranslation } from 'react-i18next';

import { useGetGiftCardsInfiniteQuery } from '../../api/giftCardsApi';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import PagedListScreen from '../../components/PagedListScreen';
import GiftCardRow from './GiftCardRow';

const renderRow = ({ item }) => <GiftCardRow giftCard={item} />;
const getRowKey = ({ id }) => id;

const MyGiftCardsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const query = useGetGiftCardsInfiniteQuery();

  return (
    <PagedListScreen
      emptyState={
        <EmptyState
          action={
            <Button
              label={t('giftCards.showAll')}
              onPress={() => navigation.goBack()}
              variant="outline"
            />
          }
          icon="gift"
          message={t('giftCards.noneMessage')}
          title={t('giftCards.noneTitle')}
          tone="violet"
        />
      }
      errorTitle={t('giftCards.mineFailed')}
      keyExtractor={getRowKey}
      query={query}
      renderItem={renderRow}
      rows={query.data?.pages.flatMap(({ items }) => items)}
      title={t('giftCards.mine')}
    />
  );
};

export default MyGiftCardsScreen;

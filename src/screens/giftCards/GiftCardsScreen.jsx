import { useTranslation } from 'react-i18next';

import { useGetGiftCardBrandsQuery } from '../../api/giftCardsApi';
import EmptyState from '../../components/EmptyState';
import ErrorState from '../../components/ErrorState';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import OfflineNotice from '../../components/OfflineNotice';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import Skeleton from '../../components/Skeleton';
import BrandCatalog from './BrandCatalog';

const SKELETON_BLOCK_HEIGHTS = [50, 40, 140, 140, 140];

const GiftCardsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { data: brands, error, refetch } = useGetGiftCardBrandsQuery();

  const renderCatalog = () => {
    if (!brands) {
      return error ? (
        <ErrorState
          error={error}
          onRetry={refetch}
          title={t('giftCards.catalogFailed')}
        />
      ) : (
        <Skeleton blockHeights={SKELETON_BLOCK_HEIGHTS} />
      );
    }
    return brands.length > 0 ? (
      <BrandCatalog brands={brands} />
    ) : (
      <EmptyState
        icon="gift"
        message={t('giftCards.noBrandsMessage')}
        title={t('giftCards.noBrandsTitle')}
      />
    );
  };

  return (
    <Screen
      header={<ScreenHeader title={t('giftCards.header')} />}
      onRefresh={refetch}
    >
      {brands && <OfflineNotice />}
      <ListGroup>
        <ListRow
          icon="gift"
          onPress={() => navigation.navigate('MyGiftCards')}
          subtitle={t('giftCards.mineHint')}
          title={t('giftCards.mine')}
          tone="violet"
        />
      </ListGroup>
      {renderCatalog()}
    </Screen>
  );
};

export default GiftCardsScreen;

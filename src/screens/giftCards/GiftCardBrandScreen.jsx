import { useTranslation } from 'react-i18next';

import { useGetGiftCardBrandsQuery } from '../../api/giftCardsApi';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import GiftCardForm from './GiftCardForm';

/** Opens over the catalogue, whose brands are therefore loaded. */
const GiftCardBrandScreen = ({ navigation, route: { params } }) => {
  const { t } = useTranslation();
  const { data: brands } = useGetGiftCardBrandsQuery();
  const brand = brands?.find(({ id }) => id === params.brandId);

  if (brand) {
    return <GiftCardForm brand={brand} />;
  }
  return (
    <Screen header={<ScreenHeader title={t('giftCards.header')} />} isCentered>
      <EmptyState
        action={
          <Button
            label={t('giftCards.showAll')}
            onPress={() => navigation.goBack()}
            variant="outline"
          />
        }
        icon="gift"
        message={t('moneyRequest.noMoneyMoved')}
        title={t('giftCards.brandRetired')}
      />
    </Screen>
  );
};

export default GiftCardBrandScreen;

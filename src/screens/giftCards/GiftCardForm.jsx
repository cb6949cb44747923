import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { giftCardsApi } from '../../api/giftCardsApi';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import FieldError from '../../components/FieldError';
import Notice from '../../components/Notice';
import OfflineNotice from '../../components/OfflineNotice';
import PinSheet from '../../components/PinSheet';
import RefusalNotice from '../../components/RefusalNotice';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import SectionTitle from '../../components/SectionTitle';
import { useAvailableCents } from '../../hooks/useAvailableCents';
import { useDebit } from '../../hooks/useDebit';
import BrandHero from './BrandHero';
import DenominationPicker from './DenominationPicker';
import RedemptionHelp from './RedemptionHelp';

const GiftCardForm = ({ brand }) => {
  const { t } = useTranslation();
  const availableCents = useAvailableCents();
  const debit = useDebit(giftCardsApi.endpoints.buyGiftCard);
  const [chosenCents, setChosenCents] = useState(null);
  const inStockCents = brand.denominations
    .filter(({ isInStock }) => isInStock)
    .map(({ denominationCents }) => denominationCents);
  // The choice lapses when its denomination sells out.
  const amountCents = inStockCents.includes(chosenCents) ? chosenCents : null;
  const isSoldOut = inStockCents.length === 0;
  const isUnaffordable = amountCents > availableCents;

  const handleChoose = denominationCents => {
    debit.clearError();
    setChosenCents(denominationCents);
  };

  const handleBuy = () =>
    debit.confirmDebit({
      title: t('giftCards.confirm', { brand: brand.name }),
      amountCents,
      body: { brandId: brand.id, denominationCents: amountCents },
    });

  return (
    <Screen
      footer={
        <Button
          isDisabled={!debit.canSend || !amountCents || isUnaffordable}
          label={
            amountCents
              ? t('giftCards.buy', { amountCents })
              : t(isSoldOut ? 'giftCards.soldOut' : 'giftCards.chooseAmount')
          }
          onPress={handleBuy}
        />
      }
      header={<ScreenHeader title={brand.name} />}
    >
      <OfflineNotice />
      <RefusalNotice error={debit.error} />
      <BrandHero brandId={brand.id} {...brand} />
      <SectionTitle title={t('giftCards.amountTitle')} />
      {isSoldOut && <Notice message={t('giftCards.brandSoldOut')} />}
      <DenominationPicker
        denominations={brand.denominations}
        onChange={handleChoose}
        valueCents={amountCents}
      />
      {isUnaffordable ? (
        <FieldError
          message={t('errors.insufficient_funds', { availableCents })}
        />
      ) : (
        <AppText color="textSecondary" variant="caption">
          {t('giftCards.terms', { availableCents })}
        </AppText>
      )}
      <RedemptionHelp instructions={brand.instructions} />
      <PinSheet {...debit.pinSheetProps} />
    </Screen>
  );
};

export default GiftCardForm;

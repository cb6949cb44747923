import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useGetGiftCardQuery } from '../../api/giftCardsApi';
import Button from '../../components/Button';
import ErrorNotice from '../../components/ErrorNotice';
import LoadingScreen from '../../components/LoadingScreen';
import OfflineNotice from '../../components/OfflineNotice';
import PinSheet from '../../components/PinSheet';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { useCopyText } from '../../hooks/useCopyText';
import { usePinRequest } from '../../hooks/usePinRequest';
import { selectIsOffline } from '../../store/connectionSlice';
import BrandHero from './BrandHero';
import GiftCodeCard from './GiftCodeCard';
import RedemptionHelp from './RedemptionHelp';

const SKELETON_BLOCK_HEIGHTS = [180, 170, 70];

/** This screen's state is the phone's only copy of the code. */
const GiftCodeScreen = ({ route: { params } }) => {
  const { t } = useTranslation();
  const isOffline = useSelector(selectIsOffline);
  const query = useGetGiftCardQuery(params.giftCardId);
  const [code, setCode] = useState(null);
  const reveal = usePinRequest(
    `/giftcards/${params.giftCardId}/reveal`,
    ({ redemptionCode }) => setCode(redemptionCode),
  );
  const { copyText, isCopied } = useCopyText(t('giftCards.codeCopied'));
  const giftCard = query.data;
  const header = <ScreenHeader title={t('giftCards.codeHeader')} />;

  if (!giftCard) {
    return (
      <LoadingScreen
        blockHeights={SKELETON_BLOCK_HEIGHTS}
        error={query.error}
        errorTitle={t('giftCards.codeFailed')}
        header={header}
        onRetry={query.refetch}
      />
    );
  }

  const footer = code ? (
    <Button
      icon={isCopied ? 'check' : 'copy'}
      label={t(isCopied ? 'giftCards.codeCopied' : 'giftCards.copyCode')}
      onPress={() => copyText(code)}
      variant={isCopied ? 'success' : 'primary'}
    />
  ) : (
    <Button
      icon="eye"
      isDisabled={isOffline}
      label={t('giftCards.showCode')}
      onPress={() =>
        reveal.confirmOperation({
          title: t('giftCards.pinTitle', { brand: giftCard.brand }),
        })
      }
    />
  );

  return (
    <Screen footer={footer} header={header}>
      {!code && <OfflineNotice message={t('giftCards.codeOffline')} />}
      <ErrorNotice error={reveal.error} />
      <BrandHero {...giftCard} name={giftCard.brand} />
      <GiftCodeCard code={code} giftCard={giftCard} />
      <RedemptionHelp instructions={giftCard.instructions} />
      <PinSheet {...reveal.pinSheetProps} />
    </Screen>
  );
};

export default GiftCodeScreen;

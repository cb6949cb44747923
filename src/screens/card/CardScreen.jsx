import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useGetCardQuery, useSetCardLockedMutation } from '../../api/cardApi';
import Button from '../../components/Button';
import ErrorNotice from '../../components/ErrorNotice';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import LoadingScreen from '../../components/LoadingScreen';
import Notice from '../../components/Notice';
import OfflineNotice from '../../components/OfflineNotice';
import PinSheet from '../../components/PinSheet';
import Screen from '../../components/Screen';
import SwitchRow from '../../components/SwitchRow';
import TabHeader from '../../components/TabHeader';
import { selectIsOffline } from '../../store/connectionSlice';
import CardFace from './CardFace';
import CvvPanel from './CvvPanel';
import { useCardReveal } from './useCardReveal';

const SKELETON_BLOCK_HEIGHTS = [216, 100];

const CardScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const isOffline = useSelector(selectIsOffline);
  const { data: card, error, refetch } = useGetCardQuery();
  const [setCardLocked, lockRequest] = useSetCardLockedMutation();
  const reveal = useCardReveal(card?.locked);
  const { revealedCard } = reveal;
  const header = <TabHeader title={t('card.header')} />;

  // Wrong CVVs can lock the card at any time, so each visit reloads it, as
  // does a reveal that finds it locked.
  const isFocused = useIsFocused();
  const isRevealRefused = reveal.error?.code === 'card_locked';
  useEffect(() => {
    if (isFocused) {
      refetch();
    }
  }, [isFocused, isRevealRefused, refetch]);

  if (!card) {
    return (
      <LoadingScreen
        blockHeights={SKELETON_BLOCK_HEIGHTS}
        error={error}
        errorTitle={t('card.loadFailed')}
        header={header}
        onRetry={refetch}
        rowCount={2}
      />
    );
  }

  const handleLockChange = isLocked => {
    reveal.clearError();
    setCardLocked(isLocked);
  };

  return (
    <Screen header={header} onRefresh={refetch}>
      <OfflineNotice message={t('card.offline')} />
      {!card.locked && <ErrorNotice error={reveal.error} />}
      <CardFace card={card} revealedCard={revealedCard} />
      {card.locked ? (
        <Notice
          icon="lock"
          message={t('card.lockedMessage', { context: card.lockReason })}
          role="status"
          title={t('card.lockedTitle')}
          tone="navy"
        />
      ) : (
        <CvvPanel
          action={
            <Button
              icon="eye"
              isDisabled={isOffline}
              label={t('card.show')}
              onPress={reveal.showCard}
            />
          }
          cvv={revealedCard?.cvv}
          isExpired={reveal.isExpired}
          remainingSeconds={reveal.remainingSeconds}
        />
      )}
      <ErrorNotice error={lockRequest.error} title={t('card.lockFailed')} />
      <ListGroup>
        {revealedCard && (
          <ListRow
            icon="eye-off"
            onPress={reveal.hideCard}
            title={t('card.hide')}
            tone="teal"
            trailing={<></>}
          />
        )}
        <SwitchRow
          icon="lock"
          isDisabled={isOffline || lockRequest.isLoading}
          onValueChange={handleLockChange}
          title={t('card.lock')}
          tone="navy"
          value={card.locked}
        />
        <ListRow
          icon="list"
          onPress={() => navigation.navigate('CardPurchases')}
          title={t('card.purchases')}
          tone="violet"
        />
      </ListGroup>
      <Notice icon="shield" message={t('card.warning')} tone="pending" />
      <PinSheet {...reveal.pinSheetProps} />
    </Screen>
  );
};

export default CardScreen;

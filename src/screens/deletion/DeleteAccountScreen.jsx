import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { useGetDeletionQuery } from '../../api/deletionApi';
import Button from '../../components/Button';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import ErrorNotice from '../../components/ErrorNotice';
import LoadingScreen from '../../components/LoadingScreen';
import Notice from '../../components/Notice';
import OfflineNotice from '../../components/OfflineNotice';
import PinSheet from '../../components/PinSheet';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import SectionTitle from '../../components/SectionTitle';
import { usePinRequest } from '../../hooks/usePinRequest';
import { selectIsOffline } from '../../store/connectionSlice';
import { userUpdated } from '../../store/sessionSlice';
import ConsequenceList from './ConsequenceList';
import { BLOCKERS, findBlocker } from './deletionBlockers';

const SKELETON_BLOCK_HEIGHTS = [220];

const DeleteAccountScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isOffline = useSelector(selectIsOffline);
  const { data: overview, error, refetch } = useGetDeletionQuery();
  const request = usePinRequest('/me/deletion', () =>
    dispatch(userUpdated({ status: 'deletionRequested' })),
  );
  const header = <ScreenHeader title={t('deletion.title')} />;

  if (!overview) {
    return (
      <LoadingScreen
        blockHeights={SKELETON_BLOCK_HEIGHTS}
        error={error}
        errorTitle={t('deletion.loadFailed')}
        header={header}
        onRetry={refetch}
        rowCount={3}
      />
    );
  }
  const blocker = findBlocker(overview);
  const { balanceCents, hasGiftCards, uncollectedDepositCents } = overview;

  const footer = blocker ? (
    <Button
      label={t(`deletion.blockers.${blocker}.action`)}
      onPress={() => navigation.popTo(...BLOCKERS[blocker].route)}
    />
  ) : (
    <Button
      isDisabled={isOffline}
      label={t('deletion.submit')}
      onPress={() => request.confirmOperation({ title: t('deletion.title') })}
      variant="danger"
    />
  );

  return (
    <Screen footer={footer} header={header} onRefresh={refetch}>
      <OfflineNotice message={t('deletion.offline')} />
      <ErrorNotice error={request.error} />
      <Card>
        {blocker ? (
          <EmptyState
            icon={BLOCKERS[blocker].icon}
            message={t(`deletion.blockers.${blocker}.message`, {
              balanceCents,
            })}
            role="status"
            title={t(`deletion.blockers.${blocker}.title`)}
            tone="pending"
          />
        ) : (
          <EmptyState
            icon="user-x"
            message={t('deletion.message')}
            title={t('deletion.question')}
            tone="error"
          />
        )}
      </Card>
      {uncollectedDepositCents > 0 && (
        <Notice
          icon="download"
          message={t('deletion.depositsMessage')}
          title={t('deletion.depositsTitle', { uncollectedDepositCents })}
          tone="pending"
        />
      )}
      {hasGiftCards && (
        <Notice
          icon="gift"
          message={t('deletion.giftCardsMessage')}
          title={t('deletion.giftCardsTitle')}
          tone="pending"
        />
      )}
      <SectionTitle title={t('deletion.consequencesTitle')} />
      <ConsequenceList />
      <PinSheet {...request.pinSheetProps} />
    </Screen>
  );
};

export default DeleteAccountScreen;

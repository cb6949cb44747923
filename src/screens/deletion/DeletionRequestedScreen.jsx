import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import {
  useCancelDeletionMutation,
  useGetDeletionQuery,
} from '../../api/deletionApi';
import Button from '../../components/Button';
import ErrorNotice from '../../components/ErrorNotice';
import FolioCard from '../../components/FolioCard';
import HelpNotice from '../../components/HelpNotice';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import Skeleton from '../../components/Skeleton';
import TabHeader from '../../components/TabHeader';
import TextButton from '../../components/TextButton';
import { signOut } from '../../store/sessionActions';
import ConsequenceList from './ConsequenceList';

const SKELETON_BLOCK_HEIGHTS = [300];

/** The only screen of a blocked account: after the request, and at each sign-in. */
const DeletionRequestedScreen = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { data: overview, error, isFetching, refetch } = useGetDeletionQuery();
  const [cancelDeletion, cancellation] = useCancelDeletionMutation();

  const footer = (
    <>
      <Button
        isLoading={cancellation.isLoading}
        label={t('deletion.requested.cancel')}
        onPress={() => cancelDeletion()}
      />
      <TextButton
        label={t('signOut.label')}
        onPress={() => dispatch(signOut())}
      />
    </>
  );

  return (
    <Screen
      footer={footer}
      header={<TabHeader title={t('deletion.requested.header')} />}
      onRefresh={refetch}
    >
      <ErrorNotice error={cancellation.error} />
      {!overview?.request && isFetching && (
        <Skeleton blockHeights={SKELETON_BLOCK_HEIGHTS} />
      )}
      {!overview?.request && !isFetching && (
        <ErrorNotice
          error={error}
          onRetry={refetch}
          title={t('deletion.requested.loadFailed')}
        />
      )}
      {overview?.request && (
        <FolioCard
          folio={overview.request.folio}
          icon="user-x"
          message={t('deletion.requested.message', {
            date: overview.request.erasableAt,
          })}
          title={t('deletion.requested.title')}
        />
      )}
      {overview?.balanceCents > 0 && (
        <Notice
          icon="dollar-sign"
          message={t('deletion.requested.balance', {
            balanceCents: overview.balanceCents,
          })}
          tone="pending"
        />
      )}
      <ConsequenceList />
      <HelpNotice message={t('deletion.requested.contact')} />
    </Screen>
  );
};

export default DeletionRequestedScreen;

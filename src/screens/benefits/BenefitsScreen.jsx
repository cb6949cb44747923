import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useGetDepositsQuery } from '../../api/depositsApi';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import ErrorNotice from '../../components/ErrorNotice';
import LoadingScreen from '../../components/LoadingScreen';
import OfflineNotice from '../../components/OfflineNotice';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { useServerClock } from '../../hooks/useServerClock';
import { selectIsOffline } from '../../store/connectionSlice';
import { selectCachedHome } from '../../store/offlineCacheSlice';
import { listHomeDeposits } from '../../utils/deposits';
import NextDepositCard from './NextDepositCard';
import ProgramTimeline from './ProgramTimeline';
import { buildTimelines } from './timelines';

const SKELETON_BLOCK_HEIGHTS = [130, 280];

const BenefitsScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const nowMs = useServerClock()();
  const { data, error, refetch } = useGetDepositsQuery();
  const home = useSelector(selectCachedHome);
  const isOffline = useSelector(selectIsOffline);
  // Offline, the stored Home still says when the next deposit is.
  const storedDeposits = isOffline && home ? listHomeDeposits(home) : [];
  const header = <ScreenHeader title={t('benefits.title')} />;

  if (!data && storedDeposits.length === 0) {
    return (
      <LoadingScreen
        blockHeights={SKELETON_BLOCK_HEIGHTS}
        error={error}
        errorTitle={t('benefits.loadFailed')}
        header={header}
        onRetry={refetch}
      />
    );
  }
  const { nextDeposit, timelines } = buildTimelines(
    data ?? storedDeposits,
    nowMs,
  );
  const isEmpty = timelines.length === 0;

  return (
    <Screen header={header} isCentered={isEmpty} onRefresh={refetch}>
      <OfflineNotice message={data ? undefined : t('benefits.offline')} />
      {error?.status && !isOffline && (
        <ErrorNotice
          error={error}
          onRetry={refetch}
          title={t('benefits.refreshFailed')}
        />
      )}
      {isEmpty ? (
        <EmptyState
          action={
            <Button
              label={t('help.title')}
              onPress={() => navigation.navigate('Help')}
              variant="outline"
            />
          }
          icon="calendar"
          message={t('benefits.emptyMessage')}
          title={t('benefits.emptyTitle')}
        />
      ) : (
        <NextDepositCard deposit={nextDeposit} nowMs={nowMs} />
      )}
      {timelines.map(timeline => (
        <ProgramTimeline key={timeline.program} {...timeline} />
      ))}
    </Screen>
  );
};

export default BenefitsScreen;

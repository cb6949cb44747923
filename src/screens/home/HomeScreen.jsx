import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import Avatar from '../../components/Avatar';
import CompactText from '../../components/CompactText';
import ErrorNotice from '../../components/ErrorNotice';
import HeaderBar from '../../components/HeaderBar';
import LoadingScreen from '../../components/LoadingScreen';
import Notice from '../../components/Notice';
import OfflineNotice from '../../components/OfflineNotice';
import Screen from '../../components/Screen';
import {
  selectCanMoveMoney,
  selectMoneyRequest,
} from '../../store/moneyRequestSlice';
import { selectIsBalanceHidden } from '../../store/preferencesSlice';
import { selectUser } from '../../store/sessionSlice';
import BiometricsOffer from '../pin/BiometricsOffer';
import AccountNotice from './AccountNotice';
import NotificationBell from '../notifications/NotificationBell';
import ActiveTokenCard from './ActiveTokenCard';
import BalanceCard from './BalanceCard';
import DepositCard from './DepositCard';
import QuickActions from './QuickActions';
import RecentMovements from './RecentMovements';
import { useHome } from './useHome';

const SKELETON_BLOCK_HEIGHTS = [120, 104];

const HomeScreen = () => {
  const { t } = useTranslation();
  const { givenName } = useSelector(selectUser);
  const { activeTokens, error, home, isOffline, isStale, refetch } = useHome();
  const canMoveMoney = useSelector(selectCanMoveMoney);
  const isAmountHidden = useSelector(selectIsBalanceHidden);
  const hasUnknownOutcome = useSelector(
    state => selectMoneyRequest(state)?.phase === 'unknown',
  );

  const header = (
    <HeaderBar>
      <Avatar name={givenName} />
      <CompactText role="heading" style={styles.greeting} variant="header">
        {t('home.greeting', { name: givenName })}
      </CompactText>
      <NotificationBell />
    </HeaderBar>
  );

  if (!home) {
    return (
      <LoadingScreen
        blockHeights={SKELETON_BLOCK_HEIGHTS}
        error={error}
        errorTitle={t('home.loadFailed')}
        header={header}
        onRetry={refetch}
        rowCount={4}
      />
    );
  }
  return (
    <Screen hasEntranceAnimation={false} header={header} onRefresh={refetch}>
      <OfflineNotice />
      {error?.status && !isOffline && (
        <ErrorNotice
          error={error}
          onRetry={refetch}
          title={t('home.refreshFailed')}
        />
      )}
      {hasUnknownOutcome && (
        <Notice
          icon="clock"
          message={t('moneyRequest.pendingNotice')}
          tone="pending"
        />
      )}
      <AccountNotice account={home.account} />
      <BalanceCard home={home} isStale={isStale} />
      {home.deposits.map(deposit => (
        <DepositCard
          deposit={deposit}
          isAmountHidden={isAmountHidden}
          key={deposit.id}
        />
      ))}
      {activeTokens.map(token => (
        <ActiveTokenCard key={token.id} token={token} />
      ))}
      <QuickActions
        isDisabled={!canMoveMoney || home.account.status === 'frozen'}
      />
      <RecentMovements
        isAmountHidden={isAmountHidden}
        movements={home.movements}
      />
      <BiometricsOffer />
    </Screen>
  );
};

export default HomeScreen;

const styles = StyleSheet.create({
  greeting: { flex: 1 },
});

import { useTranslation } from 'react-i18next';

import { useGetChainsQuery } from '../../api/withdrawalsApi';
import EmptyState from '../../components/EmptyState';
import GoHomeButton from '../../components/GoHomeButton';
import LoadingScreen from '../../components/LoadingScreen';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import StoreWithdrawalForm from './StoreWithdrawalForm';

const SKELETON_BLOCK_HEIGHTS = [60, 60, 104, 64];

const StoreWithdrawalScreen = () => {
  const { t } = useTranslation();
  const { data: chains, error, refetch } = useGetChainsQuery();
  const header = <ScreenHeader title={t('withdraw.storeHeader')} />;

  if (!chains) {
    return (
      <LoadingScreen
        blockHeights={SKELETON_BLOCK_HEIGHTS}
        error={error}
        errorTitle={t('withdraw.chainsFailed')}
        header={header}
        onRetry={refetch}
      />
    );
  }
  if (chains.length === 0) {
    return (
      <Screen header={header} isCentered>
        <EmptyState
          action={<GoHomeButton variant="outline" />}
          icon="shopping-bag"
          message={t('withdraw.noChainsMessage')}
          title={t('withdraw.noChainsTitle')}
        />
      </Screen>
    );
  }
  return <StoreWithdrawalForm chains={chains} />;
};

export default StoreWithdrawalScreen;

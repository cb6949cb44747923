import { useTranslation } from 'react-i18next';

import { useGetChainsQuery } from '../../api/withdrawalsApi';
import MethodCard from '../../components/MethodCard';
import OfflineNotice from '../../components/OfflineNotice';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import SectionTitle from '../../components/SectionTitle';

// For the description only, before any scan. e2e/atmWithdrawal.spec.js compares
// it with the server's limit, which the form uses.
const ATM_LIMIT_CENTS = 900000;

const WithdrawScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { data: chains = [] } = useGetChainsQuery();
  const chainLimitsCents = chains.map(chain => chain.maxWithdrawCents);

  const handleAtm = () =>
    navigation.navigate('Scan', {
      title: t('withdraw.atmHeader'),
      hint: t('withdraw.atmScanHint'),
    });

  return (
    <Screen header={<ScreenHeader title={t('withdraw.header')} />}>
      <OfflineNotice />
      <SectionTitle title={t('withdraw.question')} />
      <MethodCard
        icon="shopping-bag"
        limit={chains.length === 0 ? t('withdraw.storeAnyLimit') : undefined}
        limitCents={Math.max(...chainLimitsCents)}
        name="store"
        onPress={() => navigation.navigate('StoreWithdrawal')}
        tone="teal"
      />
      <MethodCard
        icon="monitor"
        limitCents={ATM_LIMIT_CENTS}
        name="atm"
        onPress={handleAtm}
        tone="navy"
      />
      <MethodCard
        icon="home"
        name="branch"
        onPress={() => navigation.navigate('BranchWithdrawal')}
        tone="violet"
      />
    </Screen>
  );
};

export default WithdrawScreen;

import { useTranslation } from 'react-i18next';

import { withdrawalsApi } from '../../api/withdrawalsApi';
import AmountFormScreen from '../../components/AmountFormScreen';
import Notice from '../../components/Notice';
import { useAvailableCents } from '../../hooks/useAvailableCents';

const PRESETS_CENTS = [50000, 100000, 200000];

const BranchWithdrawalScreen = () => {
  const { t } = useTranslation();
  const availableCents = useAvailableCents();
  // Only a teller pays centavos, so the last preset empties the account.
  const presetsCents = [
    ...PRESETS_CENTS.filter(presetCents => presetCents < availableCents),
    ...(availableCents > 0 ? [availableCents] : []),
  ];

  return (
    <AmountFormScreen
      endpoint={withdrawalsApi.endpoints.createWithdrawal}
      getDebit={() => ({
        title: t('withdraw.branchHeader'),
        body: { channel: 'branch' },
      })}
      presetsCents={presetsCents}
      title={t('withdraw.branchHeader')}
    >
      <Notice message={t('withdraw.branchNotice')} />
    </AmountFormScreen>
  );
};

export default BranchWithdrawalScreen;

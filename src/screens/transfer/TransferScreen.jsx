import { useTranslation } from 'react-i18next';

import {
  transfersApi,
  useGetTransferLimitsQuery,
} from '../../api/transfersApi';
import AmountFormScreen from '../../components/AmountFormScreen';
import Avatar from '../../components/Avatar';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import LoadingScreen from '../../components/LoadingScreen';
import Notice from '../../components/Notice';
import ScreenHeader from '../../components/ScreenHeader';

const PRESETS_CENTS = [5000, 10000, 20000, 50000];
const SKELETON_BLOCK_HEIGHTS = [72, 180];

const getAmountRules = ({ remainingTodayCents, transferLimitCents }) =>
  remainingTodayCents < transferLimitCents
    ? {
        limitCents: remainingTodayCents,
        limitMessageKey: remainingTodayCents
          ? 'transfer.overDailyLimit'
          : 'transfer.dailyLimitReached',
      }
    : {
        limitCents: transferLimitCents,
        limitMessageKey: 'errors.transfer_limit_exceeded',
      };

/** The recipient comes from the radar's list or from a scanned code. */
const TransferScreen = ({ route: { params } }) => {
  const { t } = useTranslation();
  const { alias, recipientToken } = params.recipient ?? params.scan;
  const { data: limits, error, refetch } = useGetTransferLimitsQuery();

  if (!limits) {
    return (
      <LoadingScreen
        blockHeights={SKELETON_BLOCK_HEIGHTS}
        error={error}
        errorTitle={t('transfer.loadFailed')}
        header={<ScreenHeader title={t('transfer.header')} />}
        onRetry={refetch}
      />
    );
  }
  return (
    <AmountFormScreen
      endpoint={transfersApi.endpoints.createTransfer}
      getDebit={() => ({
        title: t('transfer.confirm', { alias }),
        body: { recipientToken },
      })}
      getRules={() => getAmountRules(limits)}
      intro={
        <ListGroup>
          <ListRow
            leading={<Avatar name={alias} size={48} />}
            subtitle={t('transfer.checkAlias')}
            title={alias}
          />
        </ListGroup>
      }
      presetsCents={PRESETS_CENTS}
      title={t('transfer.header')}
    >
      <Notice message={t('transfer.limits', limits)} />
      <Notice
        icon="shield"
        message={t('transfer.irreversible')}
        tone="pending"
      />
    </AmountFormScreen>
  );
};

export default TransferScreen;

import { useTranslation } from 'react-i18next';

import { useGetCaseQuery } from '../../api/casesApi';
import Button from '../../components/Button';
import DataRow from '../../components/DataRow';
import FolioCard from '../../components/FolioCard';
import HelpNotice from '../../components/HelpNotice';
import ListGroup from '../../components/ListGroup';
import LoadingScreen from '../../components/LoadingScreen';
import OfflineNotice from '../../components/OfflineNotice';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import SectionTitle from '../../components/SectionTitle';
import TextCard from '../../components/TextCard';
import { CASE_STATUSES } from './caseRules';
import MovementCard from './MovementCard';

const SKELETON_BLOCK_HEIGHTS = [280];

/** Route params: `caseId`, and `newCase` if the holder has just opened it. */
const CaseScreen = ({ navigation, route: { params } }) => {
  const { t } = useTranslation();
  const { data, error, refetch } = useGetCaseQuery(params.caseId);
  const disputeCase = data ?? params.newCase;
  const header = <ScreenHeader title={t('cases.header')} />;

  if (!disputeCase) {
    return (
      <LoadingScreen
        blockHeights={SKELETON_BLOCK_HEIGHTS}
        error={error}
        errorTitle={t('cases.loadFailed')}
        header={header}
        onRetry={refetch}
        rowCount={2}
      />
    );
  }
  const { folio, movement, note, reason, refund, response, status } =
    disputeCase;

  return (
    <Screen
      footer={
        <Button label={t('common.done')} onPress={() => navigation.goBack()} />
      }
      header={header}
      onRefresh={refetch}
    >
      <OfflineNotice message={t('receipt.offline')} />
      <FolioCard
        {...CASE_STATUSES[status]}
        folio={folio}
        message={t(`cases.status.${status}.message`, {
          date: disputeCase.resolvedAt ?? disputeCase.createdAt,
        })}
        title={t(`cases.status.${status}.title`, {
          amountCents: refund?.amountCents,
        })}
      />
      {response && <TextCard text={response} title={t('cases.response')} />}
      {refund && <MovementCard movement={refund} />}
      <SectionTitle title={t('cases.reported')} />
      <MovementCard movement={movement} />
      <ListGroup>
        <DataRow
          label={t('cases.reason')}
          value={t(`cases.reasons.${reason}`)}
        />
        {note && <DataRow label={t('cases.note')} value={note} />}
      </ListGroup>
      <HelpNotice message={t('cases.contact')} />
    </Screen>
  );
};

export default CaseScreen;

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetCasesQuery } from '../../api/casesApi';
import EmptyState from '../../components/EmptyState';
import ListGroup from '../../components/ListGroup';
import LoadingScreen from '../../components/LoadingScreen';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import CaseRow from './CaseRow';
import ReportForm from './ReportForm';

const SKELETON_BLOCK_HEIGHTS = [66, 52, 52, 52, 52, 96];

/** Route params: `movement`. Shows its open case instead of the form, if it has one. */
const ReportProblemScreen = ({ route }) => {
  const { t } = useTranslation();
  const { movement } = route.params;
  const { data: cases = [], isFetching } = useGetCasesQuery();
  // Decided once, so that a later fetch cannot unmount a typed note.
  const [openCases, setOpenCases] = useState(null);
  if (!openCases && !isFetching) {
    setOpenCases(
      cases.filter(
        ({ movementId, status }) =>
          movementId === movement.id && status === 'open',
      ),
    );
  }
  const header = <ScreenHeader title={t('cases.report')} />;

  if (!openCases) {
    return (
      <LoadingScreen blockHeights={SKELETON_BLOCK_HEIGHTS} header={header} />
    );
  }
  if (openCases.length === 0) {
    return <ReportForm header={header} movement={movement} />;
  }
  return (
    <Screen header={header}>
      <EmptyState
        icon="flag"
        message={t('cases.alreadyOpenMessage')}
        title={t('cases.alreadyOpenTitle')}
      />
      <ListGroup>
        <CaseRow summary={openCases[0]} />
      </ListGroup>
    </Screen>
  );
};

export default ReportProblemScreen;

import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFindOpenCaseQuery } from '../../api/casesApi';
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
  const { data, isFetching } = useFindOpenCaseQuery(movement.id);
  // Decided once, so that a later fetch cannot unmount a typed note.
  const [openCase, setOpenCase] = useState();
  if (openCase === undefined && !isFetching) {
    setOpenCase(data ?? null);
  }
  const header = <ScreenHeader title={t('cases.report')} />;

  if (openCase === undefined) {
    return (
      <LoadingScreen blockHeights={SKELETON_BLOCK_HEIGHTS} header={header} />
    );
  }
  if (openCase === null) {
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
        <CaseRow summary={openCase} />
      </ListGroup>
    </Screen>
  );
};

export default ReportProblemScreen;

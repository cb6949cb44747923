import { useTranslation } from 'react-i18next';

import { useGetCasesQuery } from '../../api/casesApi';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import ListGroup from '../../components/ListGroup';
import LoadingScreen from '../../components/LoadingScreen';
import Notice from '../../components/Notice';
import OfflineNotice from '../../components/OfflineNotice';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import CaseRow from './CaseRow';

const CasesScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { data: cases, error, refetch } = useGetCasesQuery();
  const header = <ScreenHeader title={t('cases.title')} />;

  if (!cases) {
    return (
      <LoadingScreen
        error={error}
        errorTitle={t('cases.listFailed')}
        header={header}
        onRetry={refetch}
        rowCount={3}
      />
    );
  }
  if (cases.length === 0) {
    return (
      <Screen header={header} isCentered onRefresh={refetch}>
        <EmptyState
          action={
            <Button
              label={t('cases.showMovements')}
              onPress={() => navigation.popTo('Tabs', { screen: 'Movements' })}
              variant="outline"
            />
          }
          icon="flag"
          message={t('cases.howToReport')}
          title={t('cases.emptyTitle')}
        />
      </Screen>
    );
  }
  return (
    <Screen header={header} onRefresh={refetch}>
      <OfflineNotice message={t('receipt.offline')} />
      <ListGroup>
        {cases.map(summary => (
          <CaseRow key={summary.id} summary={summary} />
        ))}
      </ListGroup>
      <Notice message={t('cases.howToReport')} />
    </Screen>
  );
};

export default CasesScreen;

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useGetCasesInfiniteQuery } from '../../api/casesApi';
import { listPageItems } from '../../api/paging';
import Button from '../../components/Button';
import ListGroup from '../../components/ListGroup';
import OfflineNotice from '../../components/OfflineNotice';
import PagedListScreen from '../../components/PagedListScreen';
import { spacing } from '../../theme';
import CaseRow from './CaseRow';

const renderRow = ({ item }) => (
  <ListGroup style={styles.row}>
    <CaseRow summary={item} />
  </ListGroup>
);
const getRowKey = ({ id }) => id;

const CasesScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const query = useGetCasesInfiniteQuery();

  return (
    <PagedListScreen
      emptyState={{
        action: (
          <Button
            label={t('cases.showMovements')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Movements' })}
            variant="outline"
          />
        ),
        icon: 'flag',
        title: t('cases.emptyTitle'),
        message: t('cases.howToReport'),
      }}
      errorTitle={t('cases.listFailed')}
      keyExtractor={getRowKey}
      ListHeaderComponent={<OfflineNotice message={t('receipt.offline')} />}
      ListHeaderComponentStyle={styles.header}
      query={query}
      renderItem={renderRow}
      rows={listPageItems(query.data?.pages)}
      title={t('cases.title')}
    />
  );
};

export default CasesScreen;

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  row: { marginHorizontal: spacing.lg, marginTop: spacing.sm },
});

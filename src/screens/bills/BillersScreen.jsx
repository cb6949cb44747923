import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useGetBillersQuery,
  useGetSavedReferencesQuery,
} from '../../api/billsApi';
import EmptyState from '../../components/EmptyState';
import GoHomeButton from '../../components/GoHomeButton';
import LoadingScreen from '../../components/LoadingScreen';
import OfflineNotice from '../../components/OfflineNotice';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import SearchField from '../../components/SearchField';
import SectionTitle from '../../components/SectionTitle';
import { matchesSearch } from '../../utils/search';
import BillerCatalog from './BillerCatalog';
import SavedReferenceList from './SavedReferenceList';
import ScanBillCard from './ScanBillCard';

const SKELETON_BLOCK_HEIGHTS = [52, 80];

const BillersScreen = () => {
  const { t } = useTranslation();
  const billers = useGetBillersQuery();
  const saved = useGetSavedReferencesQuery();
  const [searchText, setSearchText] = useState('');
  const query = searchText.trim();
  const header = <ScreenHeader title={t('bills.header')} />;

  const handleRefresh = () => Promise.all([billers.refetch(), saved.refetch()]);

  if (!billers.data || !saved.data) {
    return (
      <LoadingScreen
        blockHeights={SKELETON_BLOCK_HEIGHTS}
        error={billers.error ?? saved.error}
        errorTitle={t('bills.loadFailed')}
        header={header}
        onRetry={handleRefresh}
        rowCount={6}
      />
    );
  }
  if (!billers.data.isAvailable || billers.data.items.length === 0) {
    return (
      <Screen header={header} isCentered onRefresh={handleRefresh}>
        <EmptyState
          action={<GoHomeButton variant="outline" />}
          icon="zap-off"
          message={t('errors.bills_unavailable')}
          title={t('bills.unavailableTitle')}
        />
      </Screen>
    );
  }
  return (
    <Screen header={header} onRefresh={handleRefresh}>
      <OfflineNotice />
      <SearchField
        label={t('bills.search')}
        onChange={setSearchText}
        value={searchText}
      />
      {!query && <ScanBillCard />}
      <SavedReferenceList
        items={saved.data.filter(({ alias, billerName }) =>
          matchesSearch(`${alias} ${billerName}`, query),
        )}
      />
      <SectionTitle title={t('bills.chooseBiller')} />
      <BillerCatalog
        billers={billers.data.items}
        onClearQuery={() => setSearchText('')}
        query={query}
      />
    </Screen>
  );
};

export default BillersScreen;

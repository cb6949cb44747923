import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import CatalogFilter from '../../components/CatalogFilter';
import ListGroup from '../../components/ListGroup';
import { BILLER_CATEGORIES } from './billerCategories';
import BillerRow from './BillerRow';

const CATEGORIES = Object.keys(BILLER_CATEGORIES);

const compareBillers = (a, b) =>
  CATEGORIES.indexOf(a.category) - CATEGORIES.indexOf(b.category) ||
  a.name.localeCompare(b.name);

const BillerCatalog = ({ billers, query, onClearQuery }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  const renderBillers = matchingBillers => (
    <ListGroup>
      {matchingBillers.map(biller => (
        <BillerRow
          biller={biller}
          key={biller.id}
          onPress={() => navigation.navigate('BillReference', { biller })}
        />
      ))}
    </ListGroup>
  );

  return (
    <CatalogFilter
      categories={CATEGORIES}
      emptyState={{
        title: t('bills.noMatchTitle'),
        message: t('bills.noMatchMessage'),
        actionLabel: t('bills.showAll'),
      }}
      getCategoryLabel={category => t(`bills.category.${category}`)}
      items={[...billers].sort(compareBillers)}
      onClearQuery={onClearQuery}
      query={query}
      renderItems={renderBillers}
    />
  );
};

export default BillerCatalog;

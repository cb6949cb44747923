import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import CategoryChips from '../../components/CategoryChips';
import EmptyState from '../../components/EmptyState';
import ListGroup from '../../components/ListGroup';
import { matchesSearch } from '../../utils/search';
import { BILLER_CATEGORIES } from './billerCategories';
import BillerRow from './BillerRow';

const CATEGORIES = Object.keys(BILLER_CATEGORIES);

const compareBillers = (a, b) =>
  CATEGORIES.indexOf(a.category) - CATEGORIES.indexOf(b.category) ||
  a.name.localeCompare(b.name);

/** The billers of the chosen category, or those of any that match `query`. */
const BillerCatalog = ({ billers, query, onClearQuery }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [category, setCategory] = useState(null);

  const getLabel = name => t(`bills.category.${name}`);
  const isShown = biller =>
    query
      ? matchesSearch(`${biller.name} ${getLabel(biller.category)}`, query)
      : !category || biller.category === category;
  const shownBillers = billers.filter(isShown).sort(compareBillers);

  const handleShowAll = () => {
    setCategory(null);
    onClearQuery();
  };

  return (
    <>
      {!query && (
        <CategoryChips
          categories={CATEGORIES.filter(name =>
            billers.some(biller => biller.category === name),
          )}
          getLabel={getLabel}
          onChange={setCategory}
          value={category}
        />
      )}
      {shownBillers.length > 0 ? (
        <ListGroup>
          {shownBillers.map(biller => (
            <BillerRow
              biller={biller}
              key={biller.id}
              onPress={() => navigation.navigate('BillReference', { biller })}
            />
          ))}
        </ListGroup>
      ) : (
        <EmptyState
          action={
            <Button
              label={t('bills.showAll')}
              onPress={handleShowAll}
              variant="outline"
            />
          }
          icon="search"
          message={t('bills.noMatchMessage')}
          role="status"
          title={t('bills.noMatchTitle')}
        />
      )}
    </>
  );
};

export default BillerCatalog;

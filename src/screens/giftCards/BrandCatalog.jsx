import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import CategoryChips from '../../components/CategoryChips';
import EmptyState from '../../components/EmptyState';
import SearchField from '../../components/SearchField';
import { matchesSearch } from '../../utils/search';
import { CATEGORIES } from './brandArtwork';
import BrandGrid from './BrandGrid';

const BrandCatalog = ({ brands }) => {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [category, setCategory] = useState(null);
  const getCategoryLabel = name => t(`giftCards.category.${name}`);
  const matchingBrands = brands.filter(
    brand =>
      (!category || brand.category === category) &&
      matchesSearch(
        `${brand.name} ${getCategoryLabel(brand.category)}`,
        searchText,
      ),
  );

  const handleClear = () => {
    setSearchText('');
    setCategory(null);
  };

  return (
    <>
      <SearchField
        label={t('giftCards.search')}
        onChange={setSearchText}
        value={searchText}
      />
      <CategoryChips
        categories={CATEGORIES.filter(name =>
          brands.some(brand => brand.category === name),
        )}
        getLabel={getCategoryLabel}
        onChange={setCategory}
        value={category}
      />
      {matchingBrands.length > 0 ? (
        <BrandGrid brands={matchingBrands} />
      ) : (
        <EmptyState
          action={
            <Button
              label={t('giftCards.showAll')}
              onPress={handleClear}
              variant="outline"
            />
          }
          icon="search"
          message={t('giftCards.noMatchMessage')}
          title={t('giftCards.noMatchTitle')}
        />
      )}
    </>
  );
};

export default BrandCatalog;

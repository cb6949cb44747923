import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import CatalogFilter from '../../components/CatalogFilter';
import SearchField from '../../components/SearchField';
import { CATEGORIES } from './brandArtwork';
import BrandGrid from './BrandGrid';

const renderBrands = brands => <BrandGrid brands={brands} />;

const BrandCatalog = ({ brands }) => {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');

  return (
    <>
      <SearchField
        label={t('giftCards.search')}
        onChange={setSearchText}
        value={searchText}
      />
      <CatalogFilter
        categories={CATEGORIES}
        emptyState={{
          title: t('giftCards.noMatchTitle'),
          message: t('giftCards.noMatchMessage'),
          actionLabel: t('giftCards.showAll'),
        }}
        getCategoryLabel={category => t(`giftCards.category.${category}`)}
        items={brands}
        onClearQuery={() => setSearchText('')}
        query={searchText.trim()}
        renderItems={renderBrands}
      />
    </>
  );
};

export default BrandCatalog;

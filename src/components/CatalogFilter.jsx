import { useState } from 'react';

import { matchesSearch } from '../utils/search';
import Button from './Button';
import CategoryChips from './CategoryChips';
import EmptyState from './EmptyState';

/**
 * Renders the `items`, each with a `category`, of the chosen category. A
 * `query` searches `getSearchText(item)` in every category, so it hides the chips.
 */
const CatalogFilter = ({
  items,
  categories,
  getCategoryLabel,
  getSearchText = item => item.name,
  query,
  onClearQuery,
  renderItems,
  emptyState: { actionLabel, message, title },
}) => {
  const [chosenCategory, setChosenCategory] = useState(null);
  const matchingItems = items.filter(item =>
    query
      ? matchesSearch(
          `${getSearchText(item)} ${getCategoryLabel(item.category)}`,
          query,
        )
      : !chosenCategory || item.category === chosenCategory,
  );

  const handleShowAll = () => {
    setChosenCategory(null);
    onClearQuery();
  };

  return (
    <>
      {!query && (
        <CategoryChips
          categories={categories.filter(category =>
            items.some(item => item.category === category),
          )}
          getLabel={getCategoryLabel}
          onChange={setChosenCategory}
          value={chosenCategory}
        />
      )}
      {matchingItems.length > 0 ? (
        renderItems(matchingItems)
      ) : (
        <EmptyState
          action={
            <Button
              label={actionLabel}
              onPress={handleShowAll}
              variant="outline"
            />
          }
          icon="search"
          message={message}
          role="status"
          title={title}
        />
      )}
    </>
  );
};

export default CatalogFilter;

import { useTranslation } from 'react-i18next';

import ListRow from '../../components/ListRow';
import { BILLER_CATEGORIES } from './billerCategories';

/** A biller with its category and fee, or with `subtitle` in their place. */
const BillerRow = ({ biller, subtitle, onPress }) => {
  const { t } = useTranslation();
  const { category, feeCents, name } = biller;
  const terms = t(feeCents > 0 ? 'bills.withFee' : 'bills.withoutFee', {
    category: t(`bills.category.${category}`),
    feeCents,
  });

  return (
    <ListRow
      {...BILLER_CATEGORIES[category]}
      onPress={onPress}
      subtitle={subtitle ?? terms}
      title={name}
    />
  );
};

export default BillerRow;

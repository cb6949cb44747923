import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useGetSavedReferencesQuery } from '../../api/billsApi';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';

/** Offers to save the bill's reference, or shows the alias that it has. */
const SaveReferenceRow = ({ biller, reference }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: items } = useGetSavedReferencesQuery();
  const saved = items?.find(
    item => item.billerId === biller.id && item.reference === reference,
  );
  const draft = {
    alias: t(`bills.category.${biller.category}`),
    billerId: biller.id,
    billerName: biller.name,
    category: biller.category,
    reference,
  };

  if (!items) {
    return null;
  }
  return (
    <ListGroup>
      <ListRow
        icon={saved ? 'check' : 'bookmark'}
        onPress={() =>
          navigation.navigate('SavedReference', { saved: saved ?? draft })
        }
        subtitle={t(saved ? 'bills.saved.isSaved' : 'bills.saved.benefit')}
        title={saved?.alias ?? t('bills.saved.add')}
        tone={saved ? 'success' : 'navy'}
      />
    </ListGroup>
  );
};

export default SaveReferenceRow;

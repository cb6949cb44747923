import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';

/** Leads from a gift card's receipt to its code. The card has its movement's id. */
const GiftCodeLink = ({ movementId }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ListGroup>
      <ListRow
        icon="gift"
        onPress={() =>
          navigation.navigate('GiftCode', { giftCardId: movementId })
        }
        subtitle={t('giftCards.receiptHint')}
        title={t('giftCards.openCode')}
        tone="violet"
      />
    </ListGroup>
  );
};

export default GiftCodeLink;

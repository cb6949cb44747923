import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import AppText from '../../components/AppText';
import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import RemainingTime from '../../components/RemainingTime';
import { useIsExpired } from '../../hooks/useServerClock';

const ActiveTokenCard = ({
  token: { amountCents, channel, expiresAt, movementId },
}) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (useIsExpired(expiresAt)) {
    return null;
  }
  return (
    <ListGroup>
      <ListRow
        icon="clock"
        onPress={() => navigation.navigate('Movement', { movementId })}
        subtitle={<RemainingTime deadline={expiresAt} />}
        title={t('home.tokenTitle', { amountCents, context: channel })}
        tone="pending"
        trailing={
          <AppText color="link" variant="button">
            {t('home.showCode')}
          </AppText>
        }
      />
    </ListGroup>
  );
};

export default ActiveTokenCard;

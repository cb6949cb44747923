import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import ListGroup from '../../components/ListGroup';
import MovementRow from '../../components/MovementRow';
import SectionTitle from '../../components/SectionTitle';
import TextButton from '../../components/TextButton';
import { useRelativeDate } from '../../hooks/useRelativeDate';

const RecentMovements = ({ movements, isAmountHidden }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatDayAndTime = useRelativeDate('dates.dayAndTime');

  if (movements.length === 0) {
    return (
      <Card>
        <EmptyState
          icon="inbox"
          message={t('movements.emptyMessage')}
          title={t('movements.emptyTitle')}
        />
      </Card>
    );
  }
  return (
    <>
      <SectionTitle
        action={
          <TextButton
            label={t('home.seeAll')}
            onPress={() => navigation.navigate('Movements')}
          />
        }
        title={t('home.recentMovements')}
      />
      <ListGroup>
        {movements.map(movement => (
          <MovementRow
            isAmountHidden={isAmountHidden}
            key={movement.id}
            movement={movement}
            subtitle={formatDayAndTime(movement.createdAt)}
          />
        ))}
      </ListGroup>
    </>
  );
};

export default RecentMovements;

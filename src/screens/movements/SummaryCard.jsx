import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useGetMovementSummaryQuery } from '../../api/movementsApi';
import Touchable from '../../components/Touchable';
import { useServerClock } from '../../hooks/useServerClock';
import { getMonthRange, getRangeParams } from './movementFilter';
import TotalsPanel from './TotalsPanel';

/** Money in and out for the chosen days, or for this month. Opens My month. */
const SummaryCard = ({ dayRange }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getServerTime = useServerClock();
  const range = dayRange ?? getMonthRange(getServerTime());
  const { currentData, isError } = useGetMovementSummaryQuery(
    getRangeParams(range),
  );

  // The list below reports the failure.
  if (isError && !currentData) {
    return null;
  }
  return (
    <Touchable
      onPress={() =>
        navigation.navigate('Month', { dayMs: range.lastDay.getTime() })
      }
    >
      <TotalsPanel
        footnote={t('month.open')}
        footnoteIcon="chevron-right"
        labelOptions={{
          context: dayRange ? 'range' : undefined,
          date: range.firstDay,
        }}
        summary={currentData}
      />
    </Touchable>
  );
};

export default SummaryCard;

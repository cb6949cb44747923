import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useGetMovementSummaryQuery } from '../../api/movementsApi';
import ErrorState from '../../components/ErrorState';
import OfflineNotice from '../../components/OfflineNotice';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import Skeleton from '../../components/Skeleton';
import { useServerClock } from '../../hooks/useServerClock';
import { selectCachedHome } from '../../store/offlineCacheSlice';
import { selectUser } from '../../store/sessionSlice';
import { getMonthRange, getRangeParams } from '../movements/movementFilter';
import BudgetCard from './BudgetCard';
import MonthStepper from './MonthStepper';
import MonthSummary from './MonthSummary';

const SKELETON_BLOCK_HEIGHTS = [110, 170, 130];

/** `route.params.dayMs` is any instant of the month to show first. */
const MonthScreen = ({ route }) => {
  const { t } = useTranslation();
  const nowMs = useServerClock()();
  const home = useSelector(selectCachedHome);
  const { createdAt } = useSelector(selectUser);
  const [monthOffset, setMonthOffset] = useState(
    differenceInCalendarMonths(route.params.dayMs, nowMs),
  );
  const range = getMonthRange(nowMs, monthOffset);
  const { currentData, error, isFetching, refetch } =
    useGetMovementSummaryQuery(getRangeParams(range));
  const budgetCard = monthOffset === 0 && home && <BudgetCard home={home} />;

  const renderContent = () => {
    if (currentData) {
      return (
        <>
          <OfflineNotice message={t('month.offline')} />
          <MonthSummary month={range.firstDay} summary={currentData}>
            {budgetCard}
          </MonthSummary>
        </>
      );
    }
    return error && !isFetching ? (
      <>
        {budgetCard}
        <ErrorState
          error={error}
          onRetry={refetch}
          title={t('month.loadFailed')}
        />
      </>
    ) : (
      <Skeleton blockHeights={SKELETON_BLOCK_HEIGHTS} />
    );
  };

  return (
    <Screen
      header={<ScreenHeader title={t('month.title')} />}
      onRefresh={refetch}
    >
      <MonthStepper
        hasNext={monthOffset < 0}
        hasPrevious={range.firstDay.getTime() > Date.parse(createdAt)}
        month={range.firstDay}
        onStep={step => setMonthOffset(monthOffset + step)}
      />
      {renderContent()}
    </Screen>
  );
};

export default MonthScreen;

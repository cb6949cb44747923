import { useTranslation } from 'react-i18next';

import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import ErrorNotice from '../../components/ErrorNotice';
import ErrorState from '../../components/ErrorState';
import GoHomeButton from '../../components/GoHomeButton';
import Skeleton from '../../components/Skeleton';

/** What follows the rows, or stands in for them: loading, error or empty. */
const ListStatus = ({
  list: { error, isFiltered, isLoadingMore, retryRequest, rows },
  onClearFilter,
}) => {
  const { t } = useTranslation();

  if (!rows) {
    return error ? (
      <ErrorState
        error={error}
        onRetry={retryRequest}
        title={t('movements.loadFailed')}
      />
    ) : (
      <Skeleton rowCount={6} />
    );
  }
  if (rows.length > 0) {
    return isLoadingMore ? (
      <Skeleton rowCount={2} />
    ) : (
      <ErrorNotice
        error={error}
        onRetry={retryRequest}
        title={t('movements.loadMoreFailed')}
      />
    );
  }
  return isFiltered ? (
    <EmptyState
      action={
        <Button
          label={t('movements.clearFilter')}
          onPress={onClearFilter}
          variant="outline"
        />
      }
      icon="search"
      message={t('movements.noMatchMessage')}
      title={t('movements.noMatchTitle')}
    />
  ) : (
    <EmptyState
      action={<GoHomeButton variant="outline" />}
      icon="inbox"
      message={t('movements.emptyMessage')}
      title={t('movements.emptyTitle')}
    />
  );
};

export default ListStatus;

import { useState } from 'react';

/** The `refreshing` and `onRefresh` props of a list. Only a pull shows the spinner. */
export const usePullToRefresh = refetch => {
  const [refreshing, setRefreshing] = useState(false);

  const onRefresh = async () => {
    setRefreshing(true);
    await refetch();
    setRefreshing(false);
  };

  return { refreshing, onRefresh };
};

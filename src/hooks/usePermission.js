import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import { selectIsAppActive } from '../store/connectionSlice';
import { useAdapters } from './useAdapters';

/**
 * A permission's status, checked again on each return to the app, such as from
 * Settings. It is undefined until the first check ends.
 *
 * @param {'location' | 'notifications'} name
 */
export const usePermission = name => {
  const { permissions } = useAdapters();
  const isAppActive = useSelector(selectIsAppActive);
  const [status, setStatus] = useState();

  useEffect(() => {
    if (isAppActive) {
      permissions.checkPermission(name).then(result =>
        // On Android only a request can report "blocked".
        setStatus(previous =>
          previous === 'blocked' && result === 'denied' ? previous : result,
        ),
      );
    }
  }, [isAppActive, name, permissions]);

  const requestPermission = async () => {
    const result = await permissions.requestPermission(name);
    setStatus(result);
    return result;
  };

  return {
    openSettings: () => permissions.openSettings(),
    requestPermission,
    status,
  };
};

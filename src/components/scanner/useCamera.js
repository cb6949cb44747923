import { useCallback, useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import { useAdapters } from '../../hooks/useAdapters';
import { selectIsAppActive } from '../../store/connectionSlice';

/** Asks for the camera. `status` is 'starting', 'granted' or a CameraProblem. */
export const useCamera = () => {
  const { permissions } = useAdapters();
  const isAppActive = useSelector(selectIsAppActive);
  const [status, setStatus] = useState('starting');

  const requestCamera = useCallback(
    () =>
      permissions.requestPermission('camera').then(
        result => setStatus(result === 'unavailable' ? 'no_camera' : result),
        () => setStatus('camera_unavailable'),
      ),
    [permissions],
  );
  useEffect(() => {
    requestCamera();
  }, [requestCamera]);

  // The holder may come back from Settings with the permission granted.
  const isRefused = status === 'denied' || status === 'blocked';
  useEffect(() => {
    if (isAppActive && isRefused) {
      permissions
        .checkPermission('camera')
        .then(result => result === 'granted' && setStatus(result));
    }
  }, [isAppActive, isRefused, permissions]);

  return { isAppActive, reportError: setStatus, requestCamera, status };
};

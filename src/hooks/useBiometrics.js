import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { createAppError } from '../api/errors';
import { selectIsAppActive } from '../store/connectionSlice';
import { biometricsChosen, selectCredentials } from '../store/sessionSlice';
import { useAdapters } from './useAdapters';

/** The sensor, and this session's choice: `isEnabled` is undefined until one is made. */
export const useBiometrics = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { biometrics } = useAdapters();
  const isAppActive = useSelector(selectIsAppActive);
  const isEnabled = useSelector(
    state => selectCredentials(state)?.isBiometricsEnabled,
  );
  const [sensorType, setSensorType] = useState(null);
  const [error, setError] = useState();

  // A finger can be enrolled or removed while the app is in the background.
  useEffect(() => {
    if (isAppActive) {
      biometrics.getSensorType().then(setSensorType);
    }
  }, [biometrics, isAppActive]);

  const verifyUser = useCallback(async () => {
    const outcome = await biometrics.verifyUser({
      title: t('biometrics.prompt'),
      cancelLabel: t('common.cancel'),
    });
    setError(
      outcome === 'failed' ? createAppError('biometrics_failed') : undefined,
    );
    return outcome === 'verified';
  }, [biometrics, t]);

  const setEnabled = async shouldEnable => {
    if (!shouldEnable || (await verifyUser())) {
      dispatch(biometricsChosen(shouldEnable));
    }
  };

  return { error, isEnabled, sensorType, setEnabled, verifyUser };
};

import { useCallback, useEffect, useRef } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useBiometrics } from '../../hooks/useBiometrics';
import { selectIsAppActive } from '../../store/connectionSlice';
import { unlockWithBiometrics } from '../../store/sessionActions';

/** Prompts once when the lock appears. `sensorType` is null while biometrics are off. */
export const useBiometricUnlock = () => {
  const dispatch = useDispatch();
  const isAppActive = useSelector(selectIsAppActive);
  const { error, isEnabled, sensorType, verifyUser } = useBiometrics();
  // On iOS the prompt itself deactivates the app, which must not repeat it.
  const hasPromptedRef = useRef(false);
  const isAvailable = Boolean(isEnabled && sensorType);

  const promptUnlock = useCallback(
    () => dispatch(unlockWithBiometrics(verifyUser)),
    [dispatch, verifyUser],
  );

  useEffect(() => {
    if (isAvailable && isAppActive && !hasPromptedRef.current) {
      hasPromptedRef.current = true;
      promptUnlock();
    }
  }, [isAppActive, isAvailable, promptUnlock]);

  return { error, promptUnlock, sensorType: isAvailable ? sensorType : null };
};

import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { createAppError } from '../../api/errors';
import { useAdapters } from '../../hooks/useAdapters';

/**
 * Blocks captures while the screen is focused. Draw secrets only when
 * `isProtected`; `protectScreen()` tries again and resolves to whether it worked.
 */
export const useScreenProtection = () => {
  const { screenProtection } = useAdapters();
  const [status, setStatus] = useState('unprotected');

  const protectScreen = useCallback(async () => {
    try {
      await screenProtection.preventCapture();
      setStatus('protected');
      return true;
    } catch {
      setStatus('failed');
      return false;
    }
  }, [screenProtection]);

  useFocusEffect(
    useCallback(() => {
      protectScreen();
      return () => {
        setStatus('unprotected');
        screenProtection.allowCapture();
      };
    }, [protectScreen, screenProtection]),
  );

  return {
    error:
      status === 'failed'
        ? createAppError('screen_protection_failed')
        : undefined,
    isProtected: status === 'protected',
    protectScreen,
  };
};

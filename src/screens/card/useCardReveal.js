import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { usePinRequest } from '../../hooks/usePinRequest';
import { useRemainingSeconds } from '../../hooks/useServerClock';
import { selectIsAppActive } from '../../store/connectionSlice';
import { useScreenProtection } from './useScreenProtection';

const HIDDEN = { card: null, isExpired: false };
const EXPIRED = { card: null, isExpired: true };

/**
 * The only copy of the number, expiry and CVV. It survives a visit to another
 * app, and is dropped at 0:00, on leaving the screen and when the card locks.
 */
export const useCardReveal = isLocked => {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const isAppActive = useSelector(selectIsAppActive);
  const protection = useScreenProtection();
  const [state, setState] = useState(HIDDEN);
  const request = usePinRequest('/card/reveal', card =>
    setState({ card, isExpired: false }),
  );
  const remainingSeconds = useRemainingSeconds(state.card?.cvvExpiresAt);

  // Set during the render, so that no frame shows data that should be gone.
  if (state !== HIDDEN && (isLocked || !isFocused)) {
    setState(HIDDEN);
  } else if (state.card && remainingSeconds === 0) {
    setState(EXPIRED);
  }

  const showCard = async () => {
    if (await protection.protectScreen()) {
      request.confirmOperation({ title: t('card.pinTitle') });
    }
  };

  return {
    clearError: request.clearError,
    error: protection.error ?? request.error,
    hideCard: () => setState(HIDDEN),
    isExpired: state.isExpired,
    pinSheetProps: request.pinSheetProps,
    remainingSeconds,
    revealedCard: isAppActive && protection.isProtected ? state.card : null,
    showCard,
  };
};

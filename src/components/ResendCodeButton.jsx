import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRemainingSeconds } from '../hooks/useServerClock';
import TextButton from './TextButton';

// Codes per day are limited, so the previous e-mail gets time to arrive.
const RESEND_DELAY_MS = 30000;

/** `requestedAtMs` is the server's time of the last request for a code. */
const ResendCodeButton = ({ requestedAtMs, onResend }) => {
  const { t } = useTranslation();
  const [isSending, setIsSending] = useState(false);
  const seconds = useRemainingSeconds(
    new Date(requestedAtMs + RESEND_DELAY_MS).toISOString(),
  );

  const handlePress = async () => {
    setIsSending(true);
    await onResend();
    setIsSending(false);
  };

  const idleLabel =
    seconds > 0
      ? t('verification.resendDelay', { seconds })
      : t('verification.resend');

  return (
    <TextButton
      isDisabled={isSending || seconds > 0}
      label={isSending ? t('verification.resending') : idleLabel}
      onPress={handlePress}
    />
  );
};

export default ResendCodeButton;

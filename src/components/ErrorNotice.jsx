import { useTranslation } from 'react-i18next';

import { useErrorMessage } from '../hooks/useErrorMessage';
import { useRevealedMessage } from '../hooks/useRevealedMessage';
import Notice from './Notice';
import NoticeButton from './NoticeButton';

/** Shows and announces an ApiError's sentence; nothing without an error. */
const ErrorNotice = ({ error, title, onRetry }) => {
  const { t } = useTranslation();
  const message = useErrorMessage(error);
  const viewRef = useRevealedMessage(
    message && [title, message].filter(Boolean).join(' '),
  );

  if (!message) {
    return null;
  }
  return (
    <Notice
      action={
        onRetry && <NoticeButton label={t('common.retry')} onPress={onRetry} />
      }
      icon="alert-circle"
      message={message}
      ref={viewRef}
      role="alert"
      title={title}
      tone="error"
    />
  );
};

export default ErrorNotice;

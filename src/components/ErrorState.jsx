import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useErrorMessage } from '../hooks/useErrorMessage';
import Button from './Button';
import EmptyState from './EmptyState';

/** Stands in for content that failed to load: the cause and a retry. */
const ErrorState = ({ error, title, onRetry }) => {
  const { t } = useTranslation();
  const message = useErrorMessage(error);
  const isUnreachable = error.code === 'api_unreachable';
  useAnnouncement(`${title}. ${message}`);

  return (
    <EmptyState
      action={
        <Button
          icon="refresh-cw"
          label={t('common.retry')}
          onPress={onRetry}
          variant="outline"
        />
      }
      icon={isUnreachable ? 'wifi-off' : 'alert-circle'}
      message={message}
      role="alert"
      title={title}
      tone={isUnreachable ? 'pending' : 'error'}
    />
  );
};

export default ErrorState;

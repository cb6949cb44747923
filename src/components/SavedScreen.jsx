import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../hooks/useAnnouncement';
import Button from './Button';
import EmptyState from './EmptyState';
import Screen from './Screen';

/** The last step of a change to a setting. */
const SavedScreen = ({ header, title, message, onDone }) => {
  const { t } = useTranslation();
  useAnnouncement(title);

  return (
    <Screen
      footer={<Button label={t('common.done')} onPress={onDone} />}
      header={header}
      isCentered
    >
      <EmptyState
        icon="check"
        message={message}
        role="status"
        title={title}
        tone="success"
      />
    </Screen>
  );
};

export default SavedScreen;

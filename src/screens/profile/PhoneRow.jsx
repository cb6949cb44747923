import { useTranslation } from 'react-i18next';

import Badge from '../../components/Badge';
import ListRow from '../../components/ListRow';
import TextButton from '../../components/TextButton';
import { useRelativeDate } from '../../hooks/useRelativeDate';

const PhoneRow = ({ name, phone: { isCurrent, lastUsedAt }, onSignOut }) => {
  const { t } = useTranslation();
  const formatRelativeDate = useRelativeDate('dates.asOf');

  return (
    <ListRow
      icon="smartphone"
      subtitle={
        !isCurrent &&
        t('phones.lastUsed', { date: formatRelativeDate(lastUsedAt) })
      }
      title={name}
      tone={isCurrent ? 'success' : 'navy'}
      trailing={
        isCurrent ? (
          <Badge label={t('phones.current')} tone="success" />
        ) : (
          <TextButton
            aria-label={t('phones.signOutLabel', { name })}
            color="error"
            label={t('signOut.label')}
            onPress={onSignOut}
          />
        )
      }
    />
  );
};

export default PhoneRow;

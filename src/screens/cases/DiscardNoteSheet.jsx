import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ConfirmSheet from '../../components/ConfirmSheet';

/** Asks before the holder leaves a screen that has an unsent note. */
const DiscardNoteSheet = ({ hasNote }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(hasNote, ({ data }) => setBlockedAction(data.action));

  return (
    blockedAction && (
      <ConfirmSheet
        confirmLabel={t('cases.discard.confirm')}
        dismissLabel={t('cases.discard.dismiss')}
        icon="edit-3"
        message={t('cases.discard.message')}
        onClose={() => setBlockedAction(null)}
        onConfirm={() => navigation.dispatch(blockedAction)}
        title={t('cases.discard.title')}
      />
    )
  );
};

export default DiscardNoteSheet;

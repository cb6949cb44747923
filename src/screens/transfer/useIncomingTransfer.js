import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import {
  moneyWaitEnded,
  moneyWaitStarted,
  selectInboxStatus,
  selectLastIncomingTransfer,
} from '../../store/notificationsSlice';

/** Polls faster while `isWaiting` and focused. Returns the last transfer since mounting. */
export const useIncomingTransfer = ({ isWaiting }) => {
  const dispatch = useDispatch();
  const notification = useSelector(selectLastIncomingTransfer);
  const inbox = useSelector(selectInboxStatus);
  const [sequenceAtOpen] = useState(inbox?.lastSequence ?? 0);

  useFocusEffect(
    useCallback(() => {
      if (isWaiting) {
        dispatch(moneyWaitStarted());
        return () => dispatch(moneyWaitEnded());
      }
    }, [dispatch, isWaiting]),
  );

  return notification?.sequence > sequenceAtOpen ? notification : null;
};

import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import {
  moneyExpectationChanged,
  selectInboxStatus,
  selectLastIncomingTransfer,
} from '../../store/notificationsSlice';

/** Polls faster while the screen is focused. Returns the last transfer since it opened. */
export const useIncomingTransfer = () => {
  const dispatch = useDispatch();
  const notification = useSelector(selectLastIncomingTransfer);
  const inbox = useSelector(selectInboxStatus);
  const [sequenceAtOpen] = useState(inbox?.lastSequence ?? 0);

  useFocusEffect(
    useCallback(() => {
      dispatch(moneyExpectationChanged(true));
      return () => dispatch(moneyExpectationChanged(false));
    }, [dispatch]),
  );

  return notification?.sequence > sequenceAtOpen ? notification.values : null;
};

import { CommonActions, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectIsOffline } from '../store/connectionSlice';
import { checkMoneyRequest, finishMoneyRequest } from '../store/moneyRequests';
import { selectMoneyRequest } from '../store/moneyRequestSlice';
import { usePolling } from './usePolling';

const CHECK_INTERVAL_MS = 2000;

// Only the tabs stay underneath, so Back never returns to a confirmation.
const replaceFlow = (name, params) => state =>
  CommonActions.reset({
    ...state,
    index: 1,
    routes: [state.routes[0], { name, params }],
  });

/** Resolves the current money request and shows its outcome. Mounted once. */
export const useMoneyRequestOutcome = () => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { phase, outcome } = useSelector(selectMoneyRequest) ?? {};
  const isOffline = useSelector(selectIsOffline);

  const checkRequest = useCallback(
    () => dispatch(checkMoneyRequest()),
    [dispatch],
  );
  usePolling(checkRequest, {
    intervalMs: CHECK_INTERVAL_MS,
    isEnabled: phase === 'unknown' && !isOffline,
    isImmediate: true,
  });

  useEffect(() => {
    if (phase === 'unknown') {
      navigation.dispatch(replaceFlow('PendingRequest'));
    } else if (phase === 'resolved') {
      navigation.dispatch(
        replaceFlow(outcome.error ? 'FailedRequest' : 'Movement', outcome),
      );
      dispatch(finishMoneyRequest());
    }
  }, [dispatch, navigation, outcome, phase]);
};

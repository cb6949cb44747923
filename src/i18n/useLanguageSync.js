import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useSetLanguageMutation } from '../api/authApi';
import { selectIsOffline } from '../store/connectionSlice';
import {
  selectUnsentLanguage,
  unsentLanguageChanged,
} from '../store/sessionSlice';

/** Sends the holder's choice of language, which their e-mails use, once online. */
export const useLanguageSync = () => {
  const dispatch = useDispatch();
  const language = useSelector(selectUnsentLanguage);
  const isOffline = useSelector(selectIsOffline);
  const [setLanguage] = useSetLanguageMutation();

  useEffect(() => {
    let isCurrent = true;
    if (language && !isOffline) {
      setLanguage({ language }).then(({ error }) => {
        if (isCurrent && !error) {
          dispatch(unsentLanguageChanged(null));
        }
      });
    }
    return () => {
      isCurrent = false;
    };
  }, [dispatch, isOffline, language, setLanguage]);
};

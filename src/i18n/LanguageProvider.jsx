import { useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useAdapters } from '../hooks/useAdapters';
import { selectLanguage } from '../store/preferencesSlice';
import { createI18n, getLanguageForLocale } from './createI18n';

const LanguageProvider = ({ children }) => {
  const { deviceInfo } = useAdapters();
  const language =
    useSelector(selectLanguage) ?? getLanguageForLocale(deviceInfo.getLocale());
  const i18n = useMemo(() => createI18n(language), [language]);

  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
};

export default LanguageProvider;

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import BottomSheet from '../../components/BottomSheet';
import RadioCard from '../../components/RadioCard';
import SectionTitle from '../../components/SectionTitle';
import { getApiLanguage } from '../../i18n/createI18n';
import { languageChanged } from '../../store/preferencesSlice';
import { unsentLanguageChanged } from '../../store/sessionSlice';
import { spacing } from '../../theme';

/** Untranslated, so that a holder can find theirs from any other language. */
export const LANGUAGE_NAMES = { 'es-MX': 'Español', en: 'English' };

const LanguageSheet = ({ onClose }) => {
  const { t, i18n } = useTranslation();
  const dispatch = useDispatch();
  const title = t('profile.languageTitle');

  const handleSelect = language => {
    dispatch(languageChanged(language));
    dispatch(unsentLanguageChanged(getApiLanguage({ language })));
    onClose();
  };

  return (
    <BottomSheet label={title} onClose={onClose}>
      <SectionTitle title={title} />
      <View aria-label={title} role="radiogroup" style={styles.options}>
        {Object.entries(LANGUAGE_NAMES).map(([language, name]) => (
          <RadioCard
            isSelected={language === i18n.language}
            key={language}
            onPress={() => handleSelect(language)}
            title={name}
          />
        ))}
      </View>
    </BottomSheet>
  );
};

export default LanguageSheet;

const styles = StyleSheet.create({
  options: { gap: spacing.md },
});

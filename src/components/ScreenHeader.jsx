import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../theme';
import CompactText from './CompactText';
import HeaderBar from './HeaderBar';
import IconButton from './IconButton';

/** The header of a pushed screen: a back arrow and a centred title. */
const ScreenHeader = ({ title, onBack }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <HeaderBar style={styles.bar}>
      <IconButton
        icon="arrow-left"
        label={t('common.back')}
        onPress={onBack ?? (() => navigation.goBack())}
      />
      <CompactText
        align="center"
        role="heading"
        style={styles.title}
        variant="header"
      >
        {title}
      </CompactText>
      <View style={styles.spacer} />
    </HeaderBar>
  );
};

export default ScreenHeader;

const styles = StyleSheet.create({
  bar: { gap: 0, paddingHorizontal: spacing.xs },
  title: { flexGrow: 1, flexShrink: 1 },
  // Centres the title, and gives way to a long one.
  spacer: { flexShrink: 1000, width: sizes.touchTarget },
});

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import BrandPanel from '../../components/BrandPanel';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { colors, spacing } from '../../theme';

const ScanBillCard = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  const handlePress = () =>
    navigation.navigate('Scan', {
      title: t('bills.scan.header'),
      hint: t('bills.scan.hint'),
      ignoresUrls: true,
    });

  return (
    <Touchable onPress={handlePress}>
      <BrandPanel style={styles.panel}>
        <Icon color={colors.textOnDark} name="maximize" size={32} />
        <View style={styles.text}>
          <AppText color="textOnDark" variant="header">
            {t('bills.scan.action')}
          </AppText>
          <AppText color="textOnDark" variant="caption">
            {t('bills.scan.benefit')}
          </AppText>
        </View>
      </BrandPanel>
    </Touchable>
  );
};

export default ScanBillCard;

const styles = StyleSheet.create({
  panel: { alignItems: 'center', flexDirection: 'row', gap: spacing.lg },
  text: { flex: 1, gap: 2 },
});

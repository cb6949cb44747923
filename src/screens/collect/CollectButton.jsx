import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import Button from '../../components/Button';
import { selectCanMoveMoney } from '../../store/moneyRequestSlice';
import { sizes } from '../../theme';

/** Opens the confirmation of an available deposit. */
const CollectButton = ({ deposit }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canMoveMoney = useSelector(selectCanMoveMoney);

  return (
    <Button
      aria-label={t('home.collectLabel', deposit)}
      isDisabled={!canMoveMoney}
      label={t('home.collect')}
      onPress={() => navigation.navigate('Collect', { deposit })}
      style={styles.button}
      variant="success"
    />
  );
};

export default CollectButton;

const styles = StyleSheet.create({
  button: { minHeight: sizes.touchTarget },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import HeaderBar from '../../components/HeaderBar';
import IconTile from '../../components/IconTile';
import Logo from '../../components/Logo';
import TextButton from '../../components/TextButton';
import { selectUser, sessionUnlocked } from '../../store/sessionSlice';
import PinPage from './PinPage';
import PinSetup from './PinSetup';
import UnlockEntry from './UnlockEntry';

/** Follows sign-in: creates the PIN, or gives this phone its copy of it. */
const PinOfferScreen = () => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { hasPin } = useSelector(selectUser);

  const handleClose = () => dispatch(sessionUnlocked());

  const header = (
    <HeaderBar style={styles.header}>
      <Logo size={30} />
      <TextButton label={t('pin.skip')} onPress={handleClose} />
    </HeaderBar>
  );

  if (!hasPin) {
    return <PinSetup header={header} onDone={handleClose} />;
  }
  return (
    <PinPage
      header={header}
      illustration={<IconTile icon="smartphone" isRound size={72} />}
      message={t('pin.offerMessage')}
      title={t('pin.offerTitle')}
    >
      <UnlockEntry />
    </PinPage>
  );
};

export default PinOfferScreen;

const styles = StyleSheet.create({
  header: { justifyContent: 'space-between' },
});

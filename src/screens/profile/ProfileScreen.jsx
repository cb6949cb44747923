import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import BrandPanel from '../../components/BrandPanel';
import Gradient from '../../components/Gradient';
import Screen from '../../components/Screen';
import SignOutSheet from '../../components/SignOutSheet';
import { useAdapters } from '../../hooks/useAdapters';
import { selectUser } from '../../store/sessionSlice';
import { spacing } from '../../theme';
import LanguageSheet from './LanguageSheet';
import ProfileMenu from './ProfileMenu';

const ProfileScreen = () => {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const { deviceInfo } = useAdapters();
  const { fullName, givenName, username } = useSelector(selectUser);
  const [openSheet, setOpenSheet] = useState(null);
  const handleSheetClose = () => setOpenSheet(null);

  // The panel scrolls away for large text; the strip keeps the status bar legible.
  const statusBarStrip = (
    <View style={{ height: top }}>
      <Gradient />
    </View>
  );

  return (
    <Screen hasDarkHeader hasEntranceAnimation={false} header={statusBarStrip}>
      <BrandPanel style={styles.panel}>
        <Avatar isOnDark name={givenName} size={76} />
        <AppText
          align="center"
          color="textOnDark"
          role="heading"
          style={styles.name}
          variant="subtitle"
        >
          {fullName}
        </AppText>
        <AppText align="center" color="textOnDark" variant="bodySmall">
          {t('profile.username', { username })}
        </AppText>
      </BrandPanel>
      <ProfileMenu
        onSignOutPress={() => setOpenSheet('signOut')}
        onLanguagePress={() => setOpenSheet('language')}
      />
      <AppText align="center" color="textSecondary" variant="caption">
        {t('profile.version', { version: deviceInfo.getAppVersion() })}
      </AppText>
      {openSheet === 'language' && <LanguageSheet onClose={handleSheetClose} />}
      {openSheet === 'signOut' && <SignOutSheet onClose={handleSheetClose} />}
    </Screen>
  );
};

export default ProfileScreen;

const styles = StyleSheet.create({
  panel: {
    alignItems: 'center',
    borderRadius: 0,
    margin: -spacing.lg,
    marginBottom: spacing.xs,
  },
  name: { marginTop: spacing.sm },
});

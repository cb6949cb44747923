import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import IconButton from '../../components/IconButton';
import { selectInboxStatus } from '../../store/notificationsSlice';
import { colors, radii } from '../../theme';

const NotificationBell = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unreadCount = useSelector(selectInboxStatus)?.unreadCount;

  return (
    <View>
      <IconButton
        icon="bell"
        label={
          unreadCount
            ? t('notifications.bellUnread', { unreadCount })
            : t('notifications.header')
        }
        onPress={() => navigation.navigate('Notifications')}
        style={styles.bell}
      />
      {unreadCount > 0 && <View style={styles.dot} />}
    </View>
  );
};

export default NotificationBell;

const styles = StyleSheet.create({
  bell: { backgroundColor: colors.page, borderRadius: radii.pill },
  dot: {
    backgroundColor: colors.error,
    borderColor: colors.page,
    borderRadius: radii.pill,
    borderWidth: 2,
    height: 13,
    pointerEvents: 'none',
    position: 'absolute',
    right: 11,
    top: 10,
    width: 13,
  },
});

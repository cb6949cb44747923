import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import DayHeading from '../../components/DayHeading';
import Icon from '../../components/Icon';
import IconTile from '../../components/IconTile';
import Touchable from '../../components/Touchable';
import { colors, spacing, tones } from '../../theme';
import {
  getNotificationAppearance,
  getNotificationDestination,
  getNotificationText,
} from '../../utils/notifications';

const NotificationRow = ({ notification, isFirstOfDay, isNew }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { icon, tone } = getNotificationAppearance(notification);
  const { title, body } = getNotificationText(notification, t);
  const destination = getNotificationDestination(notification);

  return (
    <View style={styles.container}>
      {isFirstOfDay && <DayHeading date={notification.createdAt} />}
      <Touchable onPress={() => navigation.navigate(...destination)}>
        <Card style={styles.card}>
          {isNew && (
            <View
              style={[styles.bar, { backgroundColor: tones[tone].foreground }]}
            />
          )}
          <IconTile icon={icon} isRound size={42} tone={tone} />
          <View style={styles.text}>
            <AppText variant="strong">{title}</AppText>
            <AppText color="label" variant="bodySmall">
              {body}
            </AppText>
            <View style={styles.details}>
              <AppText color="textSecondary" variant="caption">
                {t('notifications.time', { date: notification.createdAt })}
              </AppText>
              {isNew && <Badge label={t('notifications.new')} tone="teal" />}
            </View>
          </View>
          <Icon color={colors.textSecondary} name="chevron-right" />
        </Card>
      </Touchable>
    </View>
  );
};

export default memo(NotificationRow);

const styles = StyleSheet.create({
  container: { paddingBottom: spacing.sm, paddingHorizontal: spacing.lg },
  card: {
    alignItems: 'center',
    flexDirection: 'row',
    overflow: 'hidden',
    padding: 14,
  },
  bar: { bottom: 0, left: 0, position: 'absolute', top: 0, width: 4 },
  text: { flex: 1, gap: 2 },
  details: {
    alignItems: 'center',
    columnGap: spacing.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
});

import NotificationsScreen from '../screens/notifications/NotificationsScreen';
import RadarScreen from '../screens/transfer/RadarScreen';
import ReceiveCodeScreen from '../screens/transfer/ReceiveCodeScreen';
import TransferScreen from '../screens/transfer/TransferScreen';

export const TRANSFER_SCREENS = {
  Radar: RadarScreen,
  Transfer: TransferScreen,
  ReceiveCode: ReceiveCodeScreen,
  Notifications: NotificationsScreen,
};

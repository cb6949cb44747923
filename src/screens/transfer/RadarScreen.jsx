import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import ListGroup from '../../components/ListGroup';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import OfflineNotice from '../../components/OfflineNotice';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import Skeleton from '../../components/Skeleton';
import { usePermission } from '../../hooks/usePermission';
import { selectUser } from '../../store/sessionSlice';
import { getNotificationText } from '../../utils/notifications';
import LocationProblem from './LocationProblem';
import NearbyHolders from './NearbyHolders';
import RadarVisibilityRow from './RadarVisibilityRow';
import { useIncomingTransfer } from './useIncomingTransfer';

const SKELETON_BLOCK_HEIGHTS = [300];

const RadarScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { requestPermission, status } = usePermission('location');
  const isPermitted = status === 'granted';
  const { radarVisible } = useSelector(selectUser);
  const transfer = useIncomingTransfer({ isWaiting: radarVisible });
  const transferText = transfer && getNotificationText(transfer, t);

  const handleScan = () =>
    navigation.navigate('Scan', {
      title: t('radar.scanCode'),
      hint: t('radar.scanHint'),
    });

  return (
    <Screen header={<ScreenHeader title={t('radar.header')} />}>
      <OfflineNotice />
      {transferText && (
        <Notice
          icon="check-circle"
          message={transferText.body}
          role="status"
          title={`${transferText.title}.`}
          tone="success"
        />
      )}
      {!status && <Skeleton blockHeights={SKELETON_BLOCK_HEIGHTS} />}
      {status && !isPermitted && (
        <LocationProblem onRetry={requestPermission} problem={status} />
      )}
      {isPermitted && <NearbyHolders />}
      <ListGroup>
        <ListRow
          icon="maximize"
          onPress={handleScan}
          title={t('radar.scanCode')}
          tone="teal"
        />
        <ListRow
          icon="grid"
          onPress={() => navigation.navigate('ReceiveCode')}
          title={t('receive.header')}
          tone="navy"
        />
        {isPermitted && <RadarVisibilityRow />}
      </ListGroup>
    </Screen>
  );
};

export default RadarScreen;

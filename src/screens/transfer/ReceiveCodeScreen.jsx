import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useGetReceiveCodeQuery } from '../../api/transfersApi';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import LoadingScreen from '../../components/LoadingScreen';
import Notice from '../../components/Notice';
import OfflineNotice from '../../components/OfflineNotice';
import QrCode from '../../components/QrCode';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { usePolling } from '../../hooks/usePolling';
import { useIsExpired } from '../../hooks/useServerClock';
import { spacing } from '../../theme';
import NotificationPermissionNotice from '../notifications/NotificationPermissionNotice';
import { useIncomingTransfer } from './useIncomingTransfer';

const SKELETON_BLOCK_HEIGHTS = [340, 72];
// A token lasts 10 minutes, so a sender has at least 8 from the scan to the PIN.
const RENEWAL_INTERVAL_MS = 120000;

const ReceiveCodeScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { data: code, error, refetch } = useGetReceiveCodeQuery();
  const isExpired = useIsExpired(code?.expiresAt);
  const movementId = useIncomingTransfer({ isWaiting: true })?.values
    .movementId;
  const header = <ScreenHeader title={t('receive.header')} />;

  usePolling(refetch, { intervalMs: RENEWAL_INTERVAL_MS, isEnabled: true });

  useEffect(() => {
    if (isExpired) {
      refetch();
    }
  }, [isExpired, refetch]);

  useEffect(() => {
    if (movementId) {
      navigation.replace('Movement', { movementId });
    }
  }, [movementId, navigation]);

  if (!code || isExpired) {
    return (
      <LoadingScreen
        blockHeights={SKELETON_BLOCK_HEIGHTS}
        error={error}
        errorTitle={t('receive.loadFailed')}
        header={header}
        onRetry={refetch}
      />
    );
  }
  return (
    <Screen
      footer={
        <Button label={t('common.done')} onPress={() => navigation.goBack()} />
      }
      header={header}
    >
      <OfflineNotice message={t('receive.offline')} />
      <Card style={styles.card}>
        <QrCode
          errorCorrectionLevel="L"
          label={t('receive.qrLabel')}
          value={code.recipientToken}
        />
        <AppText align="center" color="textSecondary" variant="bodySmall">
          {t('receive.aliasLabel')}
        </AppText>
        <AppText align="center" testID="own-alias" variant="title">
          {code.alias}
        </AppText>
      </Card>
      <Notice icon="shield" message={t('receive.explanation')} tone="navy" />
      <NotificationPermissionNotice />
    </Screen>
  );
};

export default ReceiveCodeScreen;

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.xs },
});

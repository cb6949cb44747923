import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { createAppError } from '../../api/errors';
import BusyNotice from '../../components/BusyNotice';
import Button from '../../components/Button';
import ErrorNotice from '../../components/ErrorNotice';
import Notice from '../../components/Notice';
import OfflineNotice from '../../components/OfflineNotice';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import TextButton from '../../components/TextButton';
import { useAdapters } from '../../hooks/useAdapters';
import { colors, spacing } from '../../theme';
import AtmNotice from '../withdraw/AtmNotice';
import GiftCodeLink from '../giftCards/GiftCodeLink';
import ReceiptCard from './ReceiptCard';

const ReceiptView = ({ movement }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { imageSharing } = useAdapters();
  const imageRef = useRef(null);
  const [isSharing, setIsSharing] = useState(false);
  const [shareError, setShareError] = useState();

  const handleShare = async () => {
    setIsSharing(true);
    setShareError(undefined);
    await imageSharing
      .shareView(imageRef, t('receipt.fileName', { folio: movement.folio }))
      .catch(() => setShareError(createAppError('share_failed')));
    setIsSharing(false);
  };

  const footer = (
    <View style={styles.buttons}>
      <Button
        icon="share-2"
        isLoading={isSharing}
        label={t('receipt.share')}
        onPress={handleShare}
        style={styles.button}
        variant="outline"
      />
      <Button
        label={t('common.done')}
        onPress={() => navigation.goBack()}
        style={styles.button}
      />
    </View>
  );

  return (
    <Screen
      footer={footer}
      header={<ScreenHeader title={t('receipt.header')} />}
    >
      <ErrorNotice error={shareError} />
      {movement.type === 'giftCard' && movement.status === 'completed' && (
        <GiftCodeLink movementId={movement.id} />
      )}
      {movement.status === 'pending' && (
        <>
          <OfflineNotice message={t('receipt.offline')} />
          <BusyNotice />
        </>
      )}
      {movement.details?.atmStage && <AtmNotice movement={movement} />}
      {/* The captured view needs an opaque background and its own native view. */}
      <View collapsable={false} ref={imageRef} style={styles.image}>
        <ReceiptCard movement={movement} />
      </View>
      {movement.status === 'pending' && !movement.details?.atmStage && (
        <Notice
          icon="clock"
          message={t('receipt.pendingNotice', { context: movement.type })}
          tone="pending"
        />
      )}
      {movement.status === 'failed' && (
        <Notice
          icon="shield"
          message={t('receipt.failedNotice', { context: movement.type })}
        />
      )}
      <TextButton
        label={t('cases.report')}
        onPress={() => navigation.navigate('ReportProblem', { movement })}
      />
    </Screen>
  );
};

export default ReceiptView;

const styles = StyleSheet.create({
  image: {
    backgroundColor: colors.page,
    margin: -spacing.sm,
    padding: spacing.sm,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '48%' },
});

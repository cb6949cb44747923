import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { useSetRadarVisibilityMutation } from '../../api/transfersApi';
import ErrorNotice from '../../components/ErrorNotice';
import Notice from '../../components/Notice';
import NoticeButton from '../../components/NoticeButton';
import SwitchRow from '../../components/SwitchRow';
import { usePermission } from '../../hooks/usePermission';
import { selectUser } from '../../store/sessionSlice';
import { spacing } from '../../theme';

/** A ListGroup row that shows or hides the holder on other people's radar. */
const RadarVisibilityRow = () => {
  const { t } = useTranslation();
  const { alias, radarVisible } = useSelector(selectUser);
  const permission = usePermission('location');
  const [setRadarVisibility, { error, isLoading }] =
    useSetRadarVisibilityMutation();
  const [hasRequested, setHasRequested] = useState(false);
  const needsPermission =
    (radarVisible || hasRequested) &&
    Boolean(permission.status) &&
    permission.status !== 'granted';

  const handleChange = async isVisible => {
    if (isVisible && (await permission.requestPermission()) !== 'granted') {
      setHasRequested(true);
    } else {
      setRadarVisibility(isVisible);
    }
  };

  return (
    <>
      <SwitchRow
        icon="radio"
        isDisabled={isLoading}
        onValueChange={handleChange}
        subtitle={
          radarVisible ? t('radar.visibleAs', { alias }) : t('radar.hidden')
        }
        title={t('radar.visibility')}
        tone="violet"
        value={radarVisible}
      />
      {(error || needsPermission) && (
        <View style={styles.notices}>
          <ErrorNotice error={error} />
          {needsPermission && (
            <Notice
              action={
                <NoticeButton
                  label={t('scanner.openSettings')}
                  onPress={permission.openSettings}
                />
              }
              icon="map-pin"
              message={t('radar.visibilityNeedsLocation')}
              role="status"
              tone="pending"
            />
          )}
        </View>
      )}
    </>
  );
};

export default RadarVisibilityRow;

const styles = StyleSheet.create({
  notices: {
    gap: spacing.sm,
    paddingBottom: spacing.md,
    paddingHorizontal: 14,
  },
});

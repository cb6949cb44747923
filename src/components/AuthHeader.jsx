import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, spacing } from '../theme';
import AppText from './AppText';
import IconButton from './IconButton';

/** A back arrow and, with `progress` (`{ stepNumber, stepCount }`), a step bar. */
const AuthHeader = ({ progress }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();

  return (
    <View style={{ paddingTop: top + spacing.xs }}>
      <View style={styles.row}>
        <IconButton
          icon="arrow-left"
          label={t('common.back')}
          onPress={() => navigation.goBack()}
        />
        {progress && (
          <AppText color="textSecondary" variant="label">
            {t('wizard.progress', progress)}
          </AppText>
        )}
      </View>
      {progress && (
        <View style={styles.track}>
          <View
            style={[
              styles.fill,
              progress.stepNumber === progress.stepCount && styles.lastFill,
              { flex: progress.stepNumber / progress.stepCount },
            ]}
          />
        </View>
      )}
    </View>
  );
};

export default AuthHeader;

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingLeft: spacing.sm,
    paddingRight: spacing.xl,
  },
  track: {
    backgroundColor: colors.divider,
    borderRadius: radii.pill,
    flexDirection: 'row',
    height: 4,
    marginHorizontal: spacing.xl,
    marginVertical: spacing.xs,
  },
  fill: { backgroundColor: colors.accent, borderRadius: radii.pill },
  lastFill: { backgroundColor: colors.success },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import Button from '../../components/Button';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import TextButton from '../../components/TextButton';
import { useAdapters } from '../../hooks/useAdapters';

// Without `retryKey`, only Settings can solve the problem.
const PROBLEMS = {
  denied: { icon: 'map-pin', tone: 'teal', retryKey: 'radar.allowLocation' },
  blocked: { icon: 'map-pin', tone: 'pending' },
  limited: {
    icon: 'crosshair',
    tone: 'pending',
    retryKey: 'radar.allowPreciseLocation',
  },
  unavailable: { icon: 'slash', tone: 'pending', retryKey: 'common.retry' },
  timeout: { icon: 'clock', tone: 'pending', retryKey: 'common.retry' },
  inaccurate: { icon: 'crosshair', tone: 'pending', retryKey: 'common.retry' },
};

/** Explains a permission status or a failed fix in place of the map and the list. */
const LocationProblem = ({ problem, onRetry }) => {
  const { t } = useTranslation();
  const { permissions } = useAdapters();
  const { icon, retryKey, tone } = PROBLEMS[problem];
  const settingsProps = {
    label: t('scanner.openSettings'),
    onPress: () => permissions.openSettings(),
  };

  return (
    <Card style={styles.card}>
      <EmptyState
        action={
          retryKey ? (
            <>
              <Button label={t(retryKey)} onPress={onRetry} />
              <TextButton {...settingsProps} />
            </>
          ) : (
            <Button icon="settings" {...settingsProps} />
          )
        }
        icon={icon}
        message={t(`radar.problems.${problem}.message`)}
        role="status"
        title={t(`radar.problems.${problem}.title`)}
        tone={tone}
      />
    </Card>
  );
};

export default LocationProblem;

const styles = StyleSheet.create({
  card: { padding: 0 },
});

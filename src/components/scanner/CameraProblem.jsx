import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../hooks/useAdapters';
import Button from '../Button';
import EmptyState from '../EmptyState';
import TextButton from '../TextButton';

/** @param {{problem: 'denied' | 'blocked' | 'no_camera' | 'camera_unavailable'}} props */
const CameraProblem = ({ problem, onRetry }) => {
  const { t } = useTranslation();
  const { permissions } = useAdapters();
  const settingsProps = {
    label: t('scanner.openSettings'),
    onPress: () => permissions.openSettings(),
  };

  const actions = {
    denied: (
      <>
        <Button label={t('scanner.allowCamera')} onPress={onRetry} />
        <TextButton {...settingsProps} />
      </>
    ),
    blocked: <Button icon="settings" {...settingsProps} />,
    camera_unavailable: <Button label={t('common.retry')} onPress={onRetry} />,
  };

  return (
    <EmptyState
      action={actions[problem]}
      icon="camera-off"
      message={t(`scanner.problems.${problem}.message`)}
      role="alert"
      title={t(`scanner.problems.${problem}.title`)}
    />
  );
};

export default CameraProblem;

import { useCallback } from 'react';
import DeviceSelect from '../components/DeviceSelect';
import Panel from '../components/Panel';
import { usePolling } from '../usePolling';

const PERMISSION_STATUSES = {
  denied: 'Not asked yet',
  granted: 'Allowed',
  blocked: 'Blocked in Settings',
};

const NotificationsPanel = ({
  device: { notifications, permissions, push },
}) => {
  const { data: displayed } = usePolling(
    useCallback(async () => notifications.listDisplayed(), [notifications]),
  );

  return (
    <Panel title="Notification tray">
      <form onSubmit={event => event.preventDefault()}>
        <DeviceSelect
          label="Notification permission"
          options={PERMISSION_STATUSES}
          getValue={() => permissions.getStatus('notifications')}
          onChange={status => permissions.setStatus('notifications', status)}
        />
        <button onClick={push.emitTransferReceived}>
          Emit a scripted transfer
        </button>
        {displayed?.map(({ id, title, body }, index) => (
          <button
            key={index}
            onClick={() => notifications.pressNotification(id)}
          >
            {title}: {body}
          </button>
        ))}
      </form>
    </Panel>
  );
};

export default NotificationsPanel;

import ActionForm from '../components/ActionForm';
import Panel from '../components/Panel';
import { formatDateTime } from '../format';
import { usePolling } from '../usePolling';

const STEP_SECONDS = {
  '+1 minute': 60,
  '+10 minutes': 600,
  '+1 hour': 3600,
  '+1 day': 86400,
};

const ClockPanel = ({ client }) => {
  const { data: clock, refresh } = usePolling(client.getClock);

  const handleAdvance = async ({ seconds }) => {
    await client.advanceClock(Number(seconds));
    await refresh();
  };

  return (
    <Panel title="Server clock">
      {clock && (
        <p>
          <time dateTime={clock.now}>{formatDateTime(clock.now)}</time>{' '}
          <span className="hint">The app follows at its next request.</span>
        </p>
      )}
      <ActionForm onSubmit={handleAdvance}>
        <div className="buttons">
          {Object.entries(STEP_SECONDS).map(([label, seconds]) => (
            <button key={label} name="seconds" value={seconds}>
              {label}
            </button>
          ))}
        </div>
      </ActionForm>
    </Panel>
  );
};

export default ClockPanel;

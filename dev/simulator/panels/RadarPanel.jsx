import ActionForm from '../components/ActionForm';
import DeviceSelect from '../components/DeviceSelect';
import Field from '../components/Field';
import Panel from '../components/Panel';

const AMOUNT_CENTS = 20000;
const PERMISSION_STATUSES = {
  denied: 'Not asked yet',
  granted: 'Precise',
  limited: 'Approximate only',
  blocked: 'Blocked in Settings',
};
const LOCATION_MODES = {
  sampleArea: 'Zapopan, near Luis and Ana',
  unmappedArea: 'Outside the bundled map',
  inaccurate: 'Accurate to 2 km',
  timeout: 'Timeout',
  unavailable: 'Turned off',
};

const RadarPanel = ({ client, device: { location, permissions } }) => {
  const handleSend = async ({ username }) => {
    await client.sendFromNeighbor({ username, amountCents: AMOUNT_CENTS });
    return `Luis sent $200.00 to ${username}.`;
  };

  return (
    <Panel title="Radar">
      <ActionForm onSubmit={handleSend}>
        <DeviceSelect
          label="Location permission"
          options={PERMISSION_STATUSES}
          getValue={() => permissions.getStatus('location')}
          onChange={status => permissions.setStatus('location', status)}
        />
        <DeviceSelect
          label="Position"
          options={LOCATION_MODES}
          getValue={location.getMode}
          onChange={location.setMode}
        />
        <Field label="Recipient" name="username" defaultValue="rosa1956" />
        <button>Luis sends 200 pesos</button>
      </ActionForm>
    </Panel>
  );
};

export default RadarPanel;

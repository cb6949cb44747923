import ActionForm from '../components/ActionForm';
import DeviceSelect from '../components/DeviceSelect';
import Field from '../components/Field';
import Panel from '../components/Panel';
import { showToCamera } from '../showToCamera';

const PERMISSION_STATUSES = {
  denied: 'Not asked yet',
  granted: 'Granted',
  blocked: 'Blocked in Settings',
  unavailable: 'Unavailable',
};

const CameraPanel = ({ device }) => {
  const { permissions } = device;
  const handleScan = ({ value }) => showToCamera(device, value);

  return (
    <Panel title="Camera">
      <ActionForm onSubmit={handleScan}>
        <DeviceSelect
          label="Camera permission"
          options={PERMISSION_STATUSES}
          getValue={() => permissions.getStatus('camera')}
          onChange={status => permissions.setStatus('camera', status)}
        />
        <Field label="QR content" name="value" />
        <button>Show to the camera</button>
      </ActionForm>
    </Panel>
  );
};

export default CameraPanel;

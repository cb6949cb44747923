import ActionForm from '../components/ActionForm';
import DeviceSelect from '../components/DeviceSelect';
import Field from '../components/Field';
import Panel from '../components/Panel';

const PERMISSION_STATUSES = {
  denied: 'Not asked yet',
  granted: 'Granted',
  blocked: 'Blocked in Settings',
  unavailable: 'Unavailable',
};

const CameraPanel = ({ device: { camera, permissions } }) => {
  const handleScan = ({ value }) => {
    if (!camera.isActive()) {
      throw new Error('The app has no scanner open.');
    }
    camera.scanCode({ value });
  };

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

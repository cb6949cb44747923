import DeviceSelect from '../components/DeviceSelect';
import Panel from '../components/Panel';

const SENSOR_TYPES = { none: 'None', fingerprint: 'Fingerprint', face: 'Face' };
const PROMPT_RESULTS = {
  verified: 'Recognized',
  cancelled: 'Cancelled',
  failed: 'Locked out',
};

const BiometricsPanel = ({ device: { biometrics } }) => (
  <Panel title="Biometrics">
    <div className="fields">
      <DeviceSelect
        label="Sensor"
        options={SENSOR_TYPES}
        getValue={biometrics.readSensorType}
        onChange={biometrics.setSensorType}
      />
      <DeviceSelect
        label="Next prompt"
        options={PROMPT_RESULTS}
        getValue={biometrics.readPromptResult}
        onChange={biometrics.setPromptResult}
      />
    </div>
  </Panel>
);

export default BiometricsPanel;

import DeviceSelect from '../components/DeviceSelect';
import Panel from '../components/Panel';

const NETWORK_MODES = {
  online: 'Online',
  airplane: 'Airplane mode',
  unreachable: 'Connected, API unreachable',
};
const APP_STATES = { foreground: 'Foreground', background: 'Background' };

const PhonePanel = ({ device }) => (
  <Panel title="Phone">
    <div className="fields">
      <DeviceSelect
        label="Network"
        options={NETWORK_MODES}
        getValue={device.getNetworkMode}
        onChange={device.setNetworkMode}
      />
      <DeviceSelect
        label="App state"
        options={APP_STATES}
        getValue={device.getAppState}
        onChange={device.setAppState}
      />
      <div className="buttons">
        <button onClick={device.restartApp}>Restart app</button>
        <button onClick={device.reinstallApp}>Reinstall app</button>
      </div>
    </div>
  </Panel>
);

export default PhonePanel;

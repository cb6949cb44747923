import { useState } from 'react';
import { createSimulatorClient } from './client';
import AtmPanel from './panels/AtmPanel';
import BillerPanel from './panels/BillerPanel';
import BiometricsPanel from './panels/BiometricsPanel';
import CameraPanel from './panels/CameraPanel';
import CashierPanel from './panels/CashierPanel';
import ClockPanel from './panels/ClockPanel';
import InstitutionPanel from './panels/InstitutionPanel';
import MailboxPanel from './panels/MailboxPanel';
import OnlineShopPanel from './panels/OnlineShopPanel';
import NotificationsPanel from './panels/NotificationsPanel';
import PhonePanel from './panels/PhonePanel';
import RadarPanel from './panels/RadarPanel';
import SamplesPanel from './panels/SamplesPanel';
import StorePaymentPanel from './panels/StorePaymentPanel';
import TellerPanel from './panels/TellerPanel';
import SupportPanel from './panels/SupportPanel';
import { usePolling } from './usePolling';

const client = createSimulatorClient('/api');

// Each panel receives { client, device, samples }.
const COLUMNS = [
  {
    SamplesPanel,
    OnlineShopPanel,
    InstitutionPanel,
    RadarPanel,
    NotificationsPanel,
    SupportPanel,
    BillerPanel,
  },
  {
    MailboxPanel,
    CashierPanel,
    StorePaymentPanel,
    AtmPanel,
    TellerPanel,
    ClockPanel,
    PhonePanel,
    BiometricsPanel,
    CameraPanel,
  },
];

const Simulator = () => {
  const [device, setDevice] = useState(null);
  const { data: samples, error } = usePolling(client.getSamples);

  return (
    <main>
      <iframe
        title="Phone"
        src="./app.html"
        onLoad={({ target }) => setDevice(target.contentWindow.device)}
      />
      <div className="panels">
        <h1>Cauce simulator</h1>
        {error && <p role="alert">The API is not responding: {error}</p>}
        {samples &&
          device &&
          COLUMNS.map((panels, columnIndex) => (
            <div className="column" key={columnIndex}>
              {Object.entries(panels).map(([name, Panel]) => (
                <Panel
                  key={name}
                  client={client}
                  device={device}
                  samples={samples}
                />
              ))}
            </div>
          ))}
      </div>
    </main>
  );
};

export default Simulator;

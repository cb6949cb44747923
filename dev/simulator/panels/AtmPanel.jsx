import { useState } from 'react';
import ActionForm from '../components/ActionForm';
import Field from '../components/Field';
import Panel from '../components/Panel';
import { formatCents } from '../format';
import { createAtm, findPartner } from '../partners';
import { showToCamera } from '../showToCamera';

const NOTE_CENTS = 5_000;
const OUTCOMES = {
  full: 'Dispense everything',
  partial: 'Dispense three quarters',
  none: 'Dispense nothing',
  silent: 'Take the order and never report',
};
const DISPENSED_FRACTIONS = { full: 1, partial: 0.75, none: 0 };

const AtmPanel = ({ client, device, samples }) => {
  const atm = createAtm(client, findPartner(samples, 'atm'));
  const [session, setSession] = useState(null);

  const handleOpen = async () => {
    const newSession = await atm.openSession();
    setSession(newSession);
    if (device.camera.isActive()) {
      showToCamera(device, newSession.code);
    }
    return `The screen shows ${newSession.code}.`;
  };

  const handleServe = async ({ outcome }) => {
    const current = await atm.getSession(session);
    const { requestedCents, folio } =
      current.status === 'taken' ? current : await atm.takeOrder(session);
    if (outcome === 'silent') {
      return `Took order ${folio} and went silent. Serve it again to report.`;
    }
    const noteCount = Math.floor(
      (requestedCents * DISPENSED_FRACTIONS[outcome]) / NOTE_CENTS,
    );
    const { dispensedCents } = await atm.reportDispense(
      session,
      noteCount * NOTE_CENTS,
    );
    return `Dispensed ${formatCents(dispensedCents)} of ${formatCents(
      requestedCents,
    )}. Folio ${folio}.`;
  };

  return (
    <Panel title="ATM">
      <ActionForm onSubmit={handleOpen}>
        <button>Show a new code</button>
      </ActionForm>
      <ActionForm key={session?.id} onSubmit={handleServe}>
        <Field label="Outcome" name="outcome" options={OUTCOMES} />
        <button disabled={!session}>Serve the order</button>
      </ActionForm>
    </Panel>
  );
};

export default AtmPanel;

import ActionForm from '../components/ActionForm';
import Field from '../components/Field';
import Panel from '../components/Panel';
import { formatCents } from '../format';
import { findPartner } from '../partners';

const TellerPanel = ({ client, samples }) => {
  const handleRedeem = async ({ code, curp }) => {
    const { amountCents, folio } = await client.redeemWithdrawal(
      findPartner(samples, 'branch'),
      { code: code.replace(/\s/g, ''), curp },
    );
    return `Hand over ${formatCents(amountCents)}. Folio ${folio}.`;
  };

  return (
    <Panel title="Teller">
      <ActionForm onSubmit={handleRedeem}>
        <Field label="Branch code" name="code" inputMode="numeric" />
        <Field label="CURP on the ID" name="curp" />
        <button>Pay out</button>
      </ActionForm>
    </Panel>
  );
};

export default TellerPanel;

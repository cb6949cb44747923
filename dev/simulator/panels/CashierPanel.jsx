import ActionForm from '../components/ActionForm';
import Field from '../components/Field';
import Panel from '../components/Panel';
import { convertPesosToCents, formatCents } from '../format';

const CashierPanel = ({ client, device, samples }) => {
  const chains = samples.partners.filter(partner => partner.type === 'store');

  const handleRedeem = async ({ chainId, purchasePesos, code, action }) => {
    const { amountCents, folio } = await client.redeemWithdrawal(
      chains.find(chain => chain.id === chainId),
      {
        code:
          action === 'scan'
            ? await device.readQrCode()
            : code.replace(/\s/g, ''),
        purchaseCents: convertPesosToCents(purchasePesos),
      },
    );
    return `Hand over ${formatCents(amountCents)}. Folio ${folio}.`;
  };

  return (
    <Panel title="Cashier">
      <ActionForm onSubmit={handleRedeem}>
        <Field
          label="Chain"
          name="chainId"
          options={Object.fromEntries(chains.map(({ id, name }) => [id, name]))}
        />
        <Field
          label="Purchase (pesos)"
          name="purchasePesos"
          type="number"
          min="0"
          step="0.01"
          defaultValue="50"
        />
        <Field
          label="Withdrawal code"
          name="code"
          inputMode="numeric"
          required={false}
        />
        <div className="buttons">
          <button>Redeem typed code</button>
          <button name="action" value="scan">
            Scan the phone's QR
          </button>
        </div>
      </ActionForm>
    </Panel>
  );
};

export default CashierPanel;

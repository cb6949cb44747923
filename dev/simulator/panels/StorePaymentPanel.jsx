import { useState } from 'react';
import ActionForm from '../components/ActionForm';
import Field from '../components/Field';
import Panel from '../components/Panel';
import { convertPesosToCents, formatCents } from '../format';
import { createTill, findPartner } from '../partners';
import { showToCamera } from '../showToCamera';

const describePayment = ({ amountCents, folio }) =>
  `${formatCents(amountCents)}. Folio ${folio}.`;

const StorePaymentPanel = ({ client, device, samples }) => {
  const till = createTill(client, findPartner(samples, 'store'));
  // `{ qrCode }` or `{ payment }`
  const [lastSale, setLastSale] = useState({});

  const getLastPayment = async () => {
    const { qrCode } = lastSale;
    const payment = qrCode
      ? (await till.getQr(qrCode)).payments[0]
      : lastSale.payment;
    if (!payment) {
      throw new Error('The last sale is not paid.');
    }
    return payment;
  };

  const actions = {
    showQr: async amountCents => {
      const qrCode = await till.createQr(amountCents);
      showToCamera(device, qrCode.payload);
      setLastSale({ qrCode });
      return `Showed a ${amountCents ? 'dynamic' : 'static'} QR.`;
    },
    charge: async amountCents => {
      const code = await device.readQrCode();
      const payment = await till.redeemPaymentCode(code, amountCents);
      setLastSale({ payment });
      return `Paid ${describePayment(payment)}`;
    },
    check: async () => `Paid ${describePayment(await getLastPayment())}`,
    refund: async amountCents => {
      const payment = await getLastPayment();
      const refund = await till.refundPayment(payment, amountCents);
      return `Refunded ${describePayment(refund)}`;
    },
  };

  const handleSubmit = ({ action, pesos }) =>
    actions[action](pesos ? convertPesosToCents(pesos) : undefined);

  return (
    <Panel title="Store payment">
      <ActionForm onSubmit={handleSubmit}>
        <Field
          label="Total (pesos, optional)"
          name="pesos"
          type="number"
          min="0.01"
          step="0.01"
          required={false}
        />
        <div className="buttons">
          <button name="action" value="showQr">
            Show the store's QR
          </button>
          <button name="action" value="charge">
            Charge the payment code
          </button>
          <button name="action" value="check">
            Check the last sale
          </button>
          <button name="action" value="refund">
            Refund it
          </button>
        </div>
      </ActionForm>
    </Panel>
  );
};

export default StorePaymentPanel;

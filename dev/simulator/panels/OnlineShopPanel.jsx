import { useState } from 'react';
import ActionForm from '../components/ActionForm';
import Field from '../components/Field';
import Panel from '../components/Panel';
import { convertPesosToCents, formatCents } from '../format';

const describeOrder = ({ folio, status, amountCents, refundedCents }) =>
  `Order ${folio}: ${status}, ${formatCents(amountCents)}, ${formatCents(refundedCents)} refunded.`;

const OnlineShopPanel = ({ client, device, samples }) => {
  const processor = samples.partners.find(({ type }) => type === 'card');
  const [order, setOrder] = useState(null);

  const handleSubmit = async ({ action, pan, expiry, cvv, amountPesos }) => {
    const amountCents = convertPesosToCents(amountPesos);
    const newOrder = await (action
      ? client.settleCardPurchase(processor, order.id, action, amountCents)
      : client.authorizeCardPurchase(processor, {
          pan: pan.replace(/\s/g, '') || device.clipboard.getText(),
          expiry,
          cvv,
          amountCents,
          merchantName: 'Librería El Faro',
        }));
    setOrder(newOrder);
    return describeOrder(newOrder);
  };

  return (
    <Panel title="Online shop">
      <ActionForm onSubmit={handleSubmit}>
        <Field
          label="Card number"
          name="pan"
          inputMode="numeric"
          placeholder="Empty: the phone's clipboard"
          required={false}
        />
        <Field label="Expiry" name="expiry" placeholder="MM/YY" />
        <Field label="CVV" name="cvv" inputMode="numeric" />
        <Field
          label="Price (pesos)"
          name="amountPesos"
          type="number"
          min="0.01"
          step="0.01"
          defaultValue="249"
        />
        <div className="buttons">
          <button>Authorize</button>
          <button disabled={!order} name="action" value="capture">
            Capture the price
          </button>
          <button disabled={!order} name="action" value="reverse">
            Reverse
          </button>
          <button disabled={!order} name="action" value="refund">
            Refund the price
          </button>
        </div>
      </ActionForm>
    </Panel>
  );
};

export default OnlineShopPanel;

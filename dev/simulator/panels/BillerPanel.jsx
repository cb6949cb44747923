import { SAMPLE_BILLS } from '../sampleBills';
import ActionForm from '../components/ActionForm';
import Field from '../components/Field';
import Panel from '../components/Panel';

const BEHAVIORS = {
  pay: 'Accepts payments',
  decline: 'Declines payments',
  hang: 'Pays, then hangs',
  unavailable: 'Is down',
  unknownReference: 'Does not know the reference',
};
const BILL_OPTIONS = Object.fromEntries(
  Object.entries(SAMPLE_BILLS).map(([key, { name, reference }]) => [
    key,
    `${name}: ${reference}`,
  ]),
);

const BillerPanel = ({ client, device: { camera } }) => {
  const handleSubmit = async ({ action, behavior, billKey, pesos }) => {
    const { barcode, reference } = SAMPLE_BILLS[billKey];
    const amountCents = Math.round(Number(pesos) * 100);
    await client.setBill({ reference, behavior, amountCents });
    if (action !== 'scan') {
      return `Updated reference ${reference}.`;
    }
    if (!camera.isActive()) {
      throw new Error('The app has no scanner open.');
    }
    // The app accepts a barcode on its second equal read.
    camera.scanCode({ format: 'code-128', value: barcode });
    camera.scanCode({ format: 'code-128', value: barcode });
    return `Showed barcode ${barcode}.`;
  };

  return (
    <Panel title="Biller">
      <ActionForm onSubmit={handleSubmit}>
        <Field label="Bill" name="billKey" options={BILL_OPTIONS} />
        <Field label="The biller" name="behavior" options={BEHAVIORS} />
        <Field
          defaultValue="286"
          label="Amount due (pesos)"
          min="0"
          name="pesos"
          step="0.01"
          type="number"
        />
        <div className="buttons">
          <button>Update bill</button>
          <button name="action" value="scan">
            Show barcode
          </button>
        </div>
      </ActionForm>
    </Panel>
  );
};

export default BillerPanel;

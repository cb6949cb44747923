import ActionForm from '../components/ActionForm';
import Field from '../components/Field';
import Panel from '../components/Panel';
import { convertPesosToCents, formatCents } from '../format';
import { usePolling } from '../usePolling';

const SupportPanel = ({ client }) => {
  const { data: queue } = usePolling(client.getSupportQueue);
  const { cases = [], deletions = [] } = queue ?? {};

  return (
    <Panel title="Support">
      {cases.length + deletions.length === 0 && (
        <p className="hint">Open cases and deletion requests appear here.</p>
      )}
      {cases.map(({ amountCents, folio, fullName, note, reason }) => (
        <ActionForm
          key={folio}
          onSubmit={({ pesos, response }) =>
            client.resolveCase(folio, {
              response,
              refundCents: convertPesosToCents(pesos) || undefined,
            })
          }
        >
          <p>
            <strong>{folio}</strong> {fullName}, {formatCents(amountCents)},{' '}
            {reason}. {note}
          </p>
          <Field
            label="Refund (pesos, 0 for none)"
            name="pesos"
            type="number"
            min="0"
            step="0.01"
            defaultValue={amountCents / 100}
          />
          <Field
            label="Response"
            name="response"
            defaultValue="Revisamos tu reporte con el comercio."
          />
          <button>Resolve case</button>
        </ActionForm>
      ))}
      {deletions.map(({ curp, erasableAt, folio }) => (
        <ActionForm key={folio} onSubmit={() => client.eraseAccount(folio)}>
          <p>
            <strong>{folio}</strong> {curp}, erasable from{' '}
            {new Date(erasableAt).toLocaleString()}
          </p>
          <button>Erase account</button>
        </ActionForm>
      ))}
    </Panel>
  );
};

export default SupportPanel;

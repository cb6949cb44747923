import { useState } from 'react';
import ActionForm from '../components/ActionForm';
import Field from '../components/Field';
import Panel from '../components/Panel';
import { convertPesosToCents, formatCents } from '../format';

const InstitutionPanel = ({ client, samples }) => {
  const [curp, setCurp] = useState(samples.people[0].curp);

  const handleIssueCode = async () =>
    `Verification code: ${await client.issueVerificationCode(curp)}`;

  const handleStatusChange = async ({ status }) => {
    const changeStatus =
      status === 'frozen' ? client.freezeAccount : client.unfreezeAccount;
    await changeStatus(curp);
    return `The account is ${status}.`;
  };

  const handleIssueDeposit = async values => {
    const amountCents = convertPesosToCents(values.pesos);
    await client.createDeposit({
      curp,
      program: values.program,
      period: values.period,
      amountCents,
      availableInDays: Number(values.availableInDays),
    });
    return `Deposit of ${formatCents(amountCents)} issued.`;
  };

  return (
    <Panel title="Institution">
      <ActionForm onSubmit={handleIssueCode}>
        <Field
          label="Beneficiary"
          options={Object.fromEntries(
            samples.people.map(person => [person.curp, person.fullName]),
          )}
          value={curp}
          onChange={({ target }) => setCurp(target.value)}
        />
        <button>Issue verification code</button>
      </ActionForm>
      <ActionForm onSubmit={handleStatusChange}>
        <div className="buttons">
          <button name="status" value="frozen">
            Freeze account
          </button>
          <button name="status" value="active">
            Unfreeze account
          </button>
        </div>
      </ActionForm>
      <ActionForm onSubmit={handleIssueDeposit}>
        <Field label="Program" name="program" defaultValue="Apoyo Familiar" />
        <Field label="Period" name="period" defaultValue="Pago especial 1" />
        <Field
          label="Amount (pesos)"
          name="pesos"
          type="number"
          min="0.01"
          step="0.01"
          defaultValue="3000"
        />
        <Field
          label="Available in (days)"
          name="availableInDays"
          type="number"
          min="0"
          defaultValue="0"
        />
        <button>Issue deposit</button>
      </ActionForm>
    </Panel>
  );
};

export default InstitutionPanel;

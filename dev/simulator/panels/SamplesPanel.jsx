import Panel from '../components/Panel';

const Value = ({ label, value }) =>
  value && (
    <span>
      {label} <code>{value}</code>
    </span>
  );

const SamplesPanel = ({ samples }) => (
  <Panel title="Sample people">
    <ul>
      {samples.people.map(({ curp, fullName, description, login }) => (
        <li key={curp}>
          <strong>{fullName}</strong>
          <p className="hint">{description}</p>
          <p className="values">
            <Value label="CURP" value={curp} />
            <Value label="Username" value={login?.username} />
            <Value label="Password" value={login?.password} />
            <Value label="PIN" value={login?.pin} />
          </p>
        </li>
      ))}
    </ul>
  </Panel>
);

export default SamplesPanel;

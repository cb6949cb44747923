import Panel from '../components/Panel';

const SamplesPanel = ({ samples }) => (
  <Panel title="Sample people">
    <ul>
      {samples.people.map(({ curp, fullName, description, login }) => (
        <li key={curp}>
          <strong>{fullName}</strong>
          <p className="hint">{description}</p>
          <p>
            CURP <code>{curp}</code>
          </p>
          {login && (
            <p>
              Username <code>{login.username}</code> Password{' '}
              <code>{login.password}</code>
              {login.pin && (
                <>
                  {' '}
                  PIN <code>{login.pin}</code>
                </>
              )}
            </p>
          )}
        </li>
      ))}
    </ul>
  </Panel>
);

export default SamplesPanel;

import Panel from '../components/Panel';
import { usePolling } from '../usePolling';

const MailboxPanel = ({ client }) => {
  const { data: messages } = usePolling(client.listMessages);

  return (
    <Panel title="Mailbox">
      {messages?.length === 0 && (
        <p className="hint">E-mail that the server sends appears here.</p>
      )}
      <ul className="messages">
        {messages?.map(({ id, to, subject, text }, index) => (
          <li key={id}>
            <details open={index === 0}>
              <summary>
                <strong>{subject}</strong> <span className="hint">{to}</span>
              </summary>
              <pre>{text}</pre>
            </details>
          </li>
        ))}
      </ul>
    </Panel>
  );
};

export default MailboxPanel;

const { randomUUID } = require('node:crypto');
const { once } = require('node:events');
const fs = require('node:fs');
const path = require('node:path');
const { callbackify, promisify } = require('node:util');
const { simpleParser } = require('mailparser');
const { SMTPServer } = require('smtp-server');
const { LOOPBACK_HOST } = require('./locations');

/** Appends each message to mailbox.jsonl in `dataDirectory`, on a free port. */
const startSmtpSink = async dataDirectory => {
  const storeMessage = async (stream, { envelope }) => {
    const { subject, text } = await simpleParser(stream);
    const to = envelope.rcptTo[0].address;
    fs.appendFileSync(
      path.join(dataDirectory, 'mailbox.jsonl'),
      `${JSON.stringify({ id: randomUUID(), to, subject, text })}\n`,
    );
  };

  const sink = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onData: callbackify(storeMessage),
  });
  // A client that disconnects mid-message must not end the process.
  sink.on('error', error => console.error(`SMTP sink: ${error.message}`));
  const listener = sink.listen(0, LOOPBACK_HOST);
  await once(listener, 'listening');

  return {
    port: listener.address().port,
    stop: promisify(sink.close.bind(sink)),
  };
};

module.exports = { startSmtpSink };

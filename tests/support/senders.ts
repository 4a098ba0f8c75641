import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

export const PHONE = '010-2345-6789';
export const EMAIL = 'captain@example.com';

/**
 * An SMS gateway and a mail server, with the settings that lead to them. `mood` is how they answer:
 * `accept`; `refuse`, quoting the address as real ones do; `hang`; or `dawdle` over every step.
 * `mailOptions` go to the mail server.
 */
export async function openSenders(mailOptions = {}) {
  const senders = { mood: 'accept', codes: [], delivered: [], env: {} };
  function receive(message) {
    senders.codes.push(/\d{6}/.exec(message.text)?.[0]);
    if (senders.mood === 'accept') senders.delivered.push(message);
  }
  function inMood(proceed) {
    if (senders.mood === 'dawdle') setTimeout(proceed, 8000).unref();
    else if (senders.mood !== 'hang') proceed();
  }

  const sms = createServer(async (request, response) => {
    const message = await text(request);
    receive(JSON.parse(message));
    inMood(() => response.writeHead(senders.mood === 'refuse' ? 400 : 200).end(message));
  });
  const mail = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onConnect: (_session, done) => inMood(done),
    onRcptTo: ({ address }, _session, done) =>
      inMood(() => done(senders.mood === 'refuse' ? new Error(`No mailbox ${address}`) : undefined)),
    onData: (stream, { envelope }, done) =>
      void text(stream)
        .then((mail) => receive({ to: envelope.rcptTo[0].address, text: mail.split('\r\n\r\n')[1] }))
        .then(() => done()),
    ...mailOptions,
  });
  // The server under test hangs up when it has waited long enough.
  mail.on('error', () => undefined);
  onTestFinished(() => {
    sms.close().closeAllConnections();
    mail.close();
  });

  await Promise.all([sms, mail].map((server) => once(server.listen(0, '127.0.0.1'), 'listening')));
  senders.env = {
    SMS_WEBHOOK_URL: `http://127.0.0.1:${sms.address().port}/send`,
    SMTP_URL: `smtp://127.0.0.1:${mail.server.address().port}`,
    MAIL_FROM: 'codes@example.com',
  };
  return senders;
}

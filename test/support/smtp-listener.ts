import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export async function startSmtpListener(options = {}) {
  const mails = [];
  const smtpServer = new SMTPServer({
    authOptional: true,
    disableReverseLookup: true,
    disabledCommands: ['STARTTLS'],
    async onData(stream, _session, callback) {
      mails.push(await simpleParser(stream));
      callback();
    },
    ...options,
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return { mails, url: `smtp://127.0.0.1:${listener.address().port}`, [Symbol.dispose]: () => smtpServer.close() };
}

import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

import PostalMime, { type Email } from 'postal-mime';
import { SMTPServer } from 'smtp-server';

export const REFUSED_EMAIL = 'refused@example.com';

/** Starts an SMTP server on a loopback port. It accepts mail for every address but those in `refusedEmails`. */
export async function startSmtpReceiver() {
  const emails: Email[] = [];
  const refusedEmails = new Set([REFUSED_EMAIL]);
  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth({ username, password }, _session, callback) {
      callback(password === 'p@ss' ? null : new Error('Invalid password'), { user: username });
    },
    onRcptTo({ address }, _session, callback) {
      callback(refusedEmails.has(address) ? new Error(`No mailbox ${address}`) : undefined);
    },
    async onData(stream, _session, callback) {
      emails.push(await PostalMime.parse((await buffer(stream)).toString()));
      callback();
    },
  });
  const tcpServer = smtpServer.listen(0, '127.0.0.1');
  await once(tcpServer, 'listening');
  return {
    smtpUrl: `smtp://mailer:p%40ss@127.0.0.1:${(tcpServer.address() as AddressInfo).port}`,
    emails,
    refusedEmails,
    close: () => new Promise<void>((resolve) => smtpServer.close(resolve)),
  };
}

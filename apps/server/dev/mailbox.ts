import { once } from 'node:events';
import { text as readText } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  to: string;
  subject: string;
}

export interface Mailbox {
  smtpUrl: string;
  close: () => Promise<void>;
}

/** Starts an SMTP server on a free loopback port, and passes each mail to onMail. */
export async function startMailbox(onMail: (mail: ReceivedMail) => void): Promise<Mailbox> {
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, finishMail) {
      readText(stream).then((source) => {
        const subject = /^Subject: (.*)$/m.exec(source)?.[1] ?? '';
        for (const { address } of session.envelope.rcptTo) onMail({ to: address, subject });
        finishMail();
      }, finishMail);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const address = listener.address();
  if (address === null || typeof address === 'string') throw new Error('the SMTP server has no TCP address');
  return {
    smtpUrl: `smtp://127.0.0.1:${address.port}`,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}

import {type ParsedMail, simpleParser} from 'mailparser';
import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {SMTPServer, type SMTPServerOptions} from 'smtp-server';

export interface InboxMessage {
  /** The recipients of the SMTP envelope. */
  recipients: string[];
  mail: ParsedMail;
}

interface SmtpInbox {
  port: number;
  messages: InboxMessage[];
  close(): Promise<void>;
}

/** Starts an SMTP server on a free loopback port that keeps mail in memory. */
export async function startSmtpInbox(
  options: SMTPServerOptions = {},
): Promise<SmtpInbox> {
  const messages: InboxMessage[] = [];
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, session, done) => {
      const recipients = session.envelope.rcptTo.map(({address}) => address);
      simpleParser(stream).then(mail => {
        messages.push({recipients, mail});
        done();
      }, done);
    },
    ...options,
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    port: (listener.address() as AddressInfo).port,
    messages,
    close: () => new Promise(resolve => smtpServer.close(resolve)),
  };
}

/** The relay's environment for delivering to a local inbox. */
export function buildRelayEnvironment(
  smtpPort: number,
): Record<string, string> {
  return {
    SMTP_URL: `smtp://127.0.0.1:${smtpPort}`,
    MAIL_FROM: 'Duskline <relay@duskline.example>',
    SUPPORT_EMAIL: 'support@duskline.example',
  };
}

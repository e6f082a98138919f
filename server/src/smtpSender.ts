import {type SendMailOptions, createTransport} from 'nodemailer';

/** Below the app's 20 s timeout, so that the app receives the relay's answer. */
const SMTP_TIMEOUT_MS = 15_000;

/** Resolves after the SMTP server has accepted the message. */
type SendMail = (mail: SendMailOptions) => Promise<void>;

export function createSmtpSender(smtpUrl: string): SendMail {
  // Nodemailer's own URL parser would let a query parameter switch TLS off.
  const {protocol, hostname, port, username, password} = new URL(smtpUrl);
  const auth = username
    ? {user: decodeURIComponent(username), pass: decodeURIComponent(password)}
    : undefined;
  const transport = createTransport({
    host: hostname,
    port: Number(port) || undefined,
    secure: protocol === 'smtps:',
    auth,
    requireTLS: auth !== undefined,
  });

  return async mail => {
    // One deadline covers the whole exchange, and its abort closes the socket.
    await transport.sendMail({
      ...mail,
      signal: AbortSignal.timeout(SMTP_TIMEOUT_MS),
    });
  };
}

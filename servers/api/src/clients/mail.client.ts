import { createTransport } from 'nodemailer';
import type { Settings } from '../settings/settings.schema';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
  /** Takes a one-click POST, as RFC 8058 asks. */
  unsubscribeUrl?: string;
}

interface Mailer {
  send(mail: Mail): Promise<void>;
}

/** The mail server rejected the recipient or the message for good, so a retry cannot succeed. */
export class PermanentMailError extends Error {}

interface SmtpError {
  code?: string;
  responseCode?: number;
  command?: string;
}

/** Omits the server's own text, which quotes the recipient, because this error is logged. */
function toMailError({ code, responseCode = 0, command }: SmtpError): Error {
  const message = `The mail server did not take the message (${responseCode || code}).`;
  // A rejected login or sender is a fault in the settings, which the operator can still correct.
  const isPermanent = responseCode >= 550 && (command === 'RCPT TO' || command === 'DATA');
  return isPermanent ? new PermanentMailError(message) : new Error(message);
}

export function createMailer({ url, from, timeoutMs }: Settings['mail']): Mailer | null {
  if (!url) return null;
  // nodemailer reads its options from the address when it is given one.
  const address = new URL(url);
  for (const option of ['connectionTimeout', 'greetingTimeout', 'socketTimeout']) {
    address.searchParams.set(option, String(timeoutMs));
  }
  const transport = createTransport(address.href);

  return {
    async send({ to, unsubscribeUrl, ...content }) {
      // RFC 8058 allows only an https address.
      const headers = unsubscribeUrl?.startsWith('https:') && {
        'List-Unsubscribe': { prepared: true, value: `<${unsubscribeUrl}>` },
        'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
      };
      await transport
        .sendMail({
          ...content,
          from,
          to: { name: '', address: to },
          headers: headers || undefined,
        })
        .catch((error: SmtpError) => {
          throw toMailError(error);
        });
    },
  };
}

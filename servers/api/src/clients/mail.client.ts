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

export interface Mailer {
  send(mail: Mail): Promise<void>;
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
      const headers = unsubscribeUrl && {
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
        .catch(({ code, responseCode }: { code?: string; responseCode?: number }) => {
          // The server's own words quote the recipient, and this error goes to the log.
          throw new Error(`The mail server did not take the message (${responseCode ?? code}).`);
        });
    },
  };
}

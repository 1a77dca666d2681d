import type { ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';
import escapeHtml from 'escape-html';
import PostalMime, { type Email } from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { listenOnLoopback, sendHtml } from '../support/loopback';

/** An SMTP server that keeps what it is sent, and can show it as a page. */
export async function startInbox() {
  const state = {
    messages: [] as (Email & { recipients: string[] })[],
    /** `refuse` is a 550, and `defer` a 451. */
    fault: null as 'refuse' | 'defer' | 'hang' | null,
    attemptCount: 0,
  };

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, _session, done) {
      state.attemptCount++;
      if (!state.fault) return done();
      if (state.fault === 'hang') return;
      const responseCode = state.fault === 'refuse' ? 550 : 451;
      done(Object.assign(new Error(`No mail for ${address}`), { responseCode }));
    },
    onData(stream, { envelope }, done) {
      text(stream)
        .then(raw => PostalMime.parse(raw))
        .then(email => {
          state.messages.push({ ...email, recipients: envelope.rcptTo.map(to => to.address) });
          done();
        }, done);
    },
  });
  // A sender that gives up is the sender's news.
  smtp.on('error', () => undefined);
  const port = await listenOnLoopback(smtp.server);

  return Object.assign(state, {
    env: { SMTP_URL: `smtp://127.0.0.1:${port}`, MAIL_FROM: 'Placard <mail@placard.example>' },
    close: () => new Promise<void>(resolve => smtp.close(resolve)),
    sendPage: (response: ServerResponse) => {
      const articles = state.messages
        .toReversed()
        .map(
          ({ subject, recipients, html }) =>
            `<hr><h2>${escapeHtml(subject)}</h2><p>To ${escapeHtml(recipients.join(', '))}</p>${html}`,
        );
      sendHtml(
        response,
        'Inbox',
        articles.join('') || '<p>No mail yet. Reload to check again.</p>',
      );
    },
  });
}

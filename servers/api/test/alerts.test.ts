import { addClosure, addDowngrade, takeMailedLink } from '@placard/dev/support/api.client';
import { DAY_MS } from '@placard/domain';
import { describe, expect } from 'vitest';
import { EMAIL, signUp, test, waitForEmptyQueue, waitForFailedJob } from './support/fixtures';

let confirmationToken;

test.beforeEach(async ({ testEnv, callApi, token }) => {
  await callApi('PUT /favorites/90000001', { token });
  await callApi('PUT /me/alerts', { token, body: { enabled: true } });
  confirmationToken = (await takeMailedLink(testEnv, '/confirm-email')).token;
});

const confirmEmail = async (callApi, token, mailedToken = confirmationToken) =>
  (await callApi('POST /me/email/confirm', { token, body: { token: mailedToken } })).status;

async function publishDowngrade(testEnv) {
  addDowngrade(testEnv, testEnv.city.gradeA);
  await testEnv.runImport();
}

async function listDeliveredMessages(testEnv) {
  await waitForEmptyQueue(testEnv);
  return testEnv.inbox.messages;
}

test('an unconfirmed address gets no alert', async ({ testEnv }) => {
  await publishDowngrade(testEnv);
  expect(await listDeliveredMessages(testEnv)).toEqual([]);
});

test('confirming after a password reset turns alerts on', async ({ testEnv, callApi }) => {
  await callApi('POST /auth/reset', { body: { email: EMAIL } });
  const resetLink = await takeMailedLink(testEnv, '/reset-password');
  const password = 'another-password';
  await callApi('POST /auth/reset/confirm', { body: { token: resetLink.token, password } });
  const { token } = (await callApi('POST /auth/login', { body: { email: EMAIL, password } })).data;
  await confirmEmail(callApi, token);
  await publishDowngrade(testEnv);
  expect(await listDeliveredMessages(testEnv)).toHaveLength(1);
});

describe('a confirmation token is rejected', () => {
  test('without a session', async ({ callApi }) => {
    expect(await confirmEmail(callApi, undefined)).toBe(401);
  });

  test("with another account's session", async ({ callApi }) => {
    expect(await confirmEmail(callApi, await signUp(callApi, 'other@placard.example'))).toBe(400);
  });

  test('after 24 hours', async ({ testEnv, callApi, token }) => {
    testEnv.time.shiftMs = DAY_MS + 60_000;
    expect(await confirmEmail(callApi, token)).toBe(400);
  });

  test('after alerts were turned off', async ({ callApi, token }) => {
    await callApi('PUT /me/alerts', { token, body: { enabled: false } });
    expect(await confirmEmail(callApi, token)).toBe(400);
  });

  test('when altered', async ({ callApi, token }) => {
    expect(await confirmEmail(callApi, token, `${confirmationToken}x`)).toBe(400);
  });

  test('on its second use', async ({ callApi, token }) => {
    expect(await confirmEmail(callApi, token)).toBe(200);
    expect(await confirmEmail(callApi, token)).toBe(400);
  });

  test('as a reset token', async ({ callApi }) => {
    const body = { token: confirmationToken, password: 'another-password' };
    expect((await callApi('POST /auth/reset/confirm', { body })).status).toBe(400);
  });
});

describe('with a confirmed address', () => {
  test.beforeEach(({ callApi, token }) => confirmEmail(callApi, token));

  test('one message lists all changed favorites, worst first', async ({
    testEnv,
    callApi,
    token,
  }) => {
    await callApi('PUT /favorites/90000006', { token });
    addClosure(testEnv, testEnv.city.cautioned);
    await publishDowngrade(testEnv);
    expect(await listDeliveredMessages(testEnv)).toMatchObject([
      {
        recipients: [EMAIL],
        subject: 'Quillenwick Diner: Closed, and 1 more',
        text: expect.stringMatching(/r\/90000006.*Vesparello's Pizza: A → B.*r\/90000001/s),
      },
    ]);
  });

  test('a repeated import sends no second message', async ({ testEnv }) => {
    await publishDowngrade(testEnv);
    await testEnv.runImport();
    expect(await listDeliveredMessages(testEnv)).toHaveLength(1);
  });

  test('two replicas send one message', async ({ testEnv }) => {
    await testEnv.startReplica();
    await publishDowngrade(testEnv);
    expect(await listDeliveredMessages(testEnv)).toHaveLength(1);
  });

  test.for(['defer', 'hang'])(
    'the message is delivered after SMTP fault "%s" ends',
    async (fault, { testEnv }) => {
      testEnv.inbox.fault = fault;
      await publishDowngrade(testEnv);
      await waitForFailedJob(testEnv);
      testEnv.inbox.fault = null;
      expect(await listDeliveredMessages(testEnv)).toHaveLength(1);
    },
  );

  test('markup in a name is escaped in the HTML body', async ({ testEnv }) => {
    testEnv.city.gradeA.dba = '<img src=x> Diner';
    await publishDowngrade(testEnv);
    const [{ html }] = await listDeliveredMessages(testEnv);
    expect(html).toContain('&lt;img src=x&gt; Diner');
  });

  test('a line break in a name adds no header', async ({ testEnv }) => {
    testEnv.city.gradeA.dba = 'Diner\r\nBcc: other@placard.example';
    await publishDowngrade(testEnv);
    expect(await listDeliveredMessages(testEnv)).toMatchObject([
      { recipients: [EMAIL], subject: 'Diner Bcc: other@placard.example: A → B' },
    ]);
  });

  test('an https address is declared in RFC 8058 headers', async ({ testEnv }) => {
    await testEnv.server.stop();
    await testEnv.startReplica({ PUBLIC_URL: 'https://placard.example' });
    addDowngrade(testEnv, testEnv.city.gradeA);
    await testEnv.importCity();
    const { url, message } = await takeMailedLink(testEnv, '/unsubscribe');
    expect(Object.fromEntries(message.headers.map(({ key, value }) => [key, value]))).toMatchObject(
      {
        'list-unsubscribe': `<${url}>`,
        'list-unsubscribe-post': 'List-Unsubscribe=One-Click',
      },
    );
  });

  describe('one-click unsubscribe', () => {
    let link;
    test.beforeEach(async ({ testEnv }) => {
      await publishDowngrade(testEnv);
      link = await takeMailedLink(testEnv, '/unsubscribe');
    });

    const postUnsubscribe = async url =>
      (
        await fetch(url, {
          method: 'POST',
          body: new URLSearchParams('List-Unsubscribe=One-Click'),
        })
      ).status;

    test('is not declared in headers with an http address', () => {
      expect(link.message.headers.map(({ key }) => key)).not.toContain('list-unsubscribe');
    });

    test('turns alerts off', async ({ callApi, token }) => {
      await postUnsubscribe(link.url);
      expect((await callApi('GET /me', { token })).data.alerts).toBe(false);
    });

    test('works again after alerts were turned back on', async ({ callApi, token }) => {
      await postUnsubscribe(link.url);
      await callApi('PUT /me/alerts', { token, body: { enabled: true } });
      expect(await postUnsubscribe(link.url)).toBe(204);
      expect((await callApi('GET /me', { token })).data.alerts).toBe(false);
    });

    test('rejects an altered token', async () => {
      expect(await postUnsubscribe(`${link.url}x`)).toBe(400);
    });

    test('expires after a year', async ({ testEnv }) => {
      testEnv.time.shiftMs = 366 * DAY_MS;
      expect(await postUnsubscribe(link.url)).toBe(400);
    });
  });
});

import { randomUUID } from 'node:crypto';
import { invent } from '@placard/dev/fixtures/restaurants';
import { addDowngrade } from '@placard/dev/support/api.client';
import { describe, expect } from 'vitest';
import { EMAIL, selectRows, signUp, test } from './support/fixtures';

const MESSAGE = 'The phone number is wrong.';

const listFavorites = async (callApi, token) => (await callApi('GET /favorites', { token })).data;
const markSeen = (callApi, token, grade) =>
  callApi('PUT /favorites/90000001/seen', { token, body: { grade, status: 'open' } });

describe('favorites', () => {
  test.beforeEach(({ callApi, token }) => callApi('PUT /favorites/90000001', { token }));

  test('require a session', async ({ callApi }) => {
    for (const route of [
      'GET /favorites',
      'PUT /favorites/90000001',
      'DELETE /favorites/90000001',
    ]) {
      expect((await callApi(route)).status, route).toBe(401);
    }
  });

  test('are not visible to another member', async ({ callApi }) => {
    expect(await listFavorites(callApi, await signUp(callApi, 'other@placard.example'))).toEqual(
      [],
    );
  });

  test('cannot be changed by another member', async ({ callApi, token }) => {
    const expected = await listFavorites(callApi, token);
    const otherToken = await signUp(callApi, 'other@placard.example');
    await markSeen(callApi, otherToken, 'C');
    await callApi(`DELETE /favorites/90000001?userId=${expected[0].userId}`, { token: otherToken });
    expect(await listFavorites(callApi, token)).toEqual(expected);
  });

  test('saving again does not clear a change', async ({ testEnv, callApi, token }) => {
    addDowngrade(testEnv, testEnv.city.gradeA);
    await testEnv.runImport();
    await callApi('PUT /favorites/90000001', { token });
    expect(await listFavorites(callApi, token)).toMatchObject([
      { gradeAtSave: 'A', changed: true },
    ]);
  });

  test.for([
    ['A', true],
    ['B', false],
  ])(
    'after a downgrade to B, marking %s as seen leaves changed=%s',
    async ([seenGrade, expected], { testEnv, callApi, token }) => {
      addDowngrade(testEnv, testEnv.city.gradeA);
      await testEnv.runImport();
      await markSeen(callApi, token, seenGrade);
      expect(await listFavorites(callApi, token)).toMatchObject([{ changed: expected }]);
    },
  );

  test('marking as seen never creates a favorite', async ({ callApi, token }) => {
    await callApi('DELETE /favorites/90000001', { token });
    await markSeen(callApi, token, 'A');
    expect(await listFavorites(callApi, token)).toEqual([]);
  });

  test('are limited to 1,000', async ({ testEnv, callApi, token }) => {
    for (let id = 1; id <= 999; id++) testEnv.city[id] = invent(String(id), 'FILLER', []);
    await testEnv.runImport();
    await testEnv.db.query(
      `INSERT INTO favorites
       SELECT u.id, r.id, 'A', 'A', 'open', true, NULL, now(), NULL, '{}', 0
       FROM users u, restaurants r WHERE name = 'FILLER'`,
    );
    expect((await callApi('PUT /favorites/90000002', { token })).error.code).toBe(
      'TOO_MANY_FAVORITES',
    );
    expect(await listFavorites(callApi, token)).toHaveLength(1000);
  });

  test('are deleted with the account', async ({ testEnv, callApi, token }) => {
    await callApi('DELETE /me', { token });
    expect(await selectRows(testEnv.db, 'SELECT * FROM favorites')).toEqual([]);
  });
});

describe('feedback', () => {
  test('is validated with the same message as the form', async ({ callApi }) => {
    expect(
      (await callApi('POST /feedback', { body: { message: '  short     ' } })).error.message,
    ).toBe('Write at least 10 characters.');
  });

  test('with a repeated id is stored once', async ({ testEnv, callApi }) => {
    const body = { id: randomUUID(), message: MESSAGE };
    await callApi('POST /feedback', { body });
    await callApi('POST /feedback', { body });
    expect(await selectRows(testEnv.db, 'SELECT message FROM feedback')).toEqual([
      { message: MESSAGE },
    ]);
  });

  test('that is edited before a retry replaces the first text', async ({ testEnv, callApi }) => {
    const id = randomUUID();
    await callApi('POST /feedback', { body: { id, message: 'The first wording.' } });
    await callApi('POST /feedback', { body: { id, message: MESSAGE, replyEmail: EMAIL } });
    expect(await selectRows(testEnv.db, 'SELECT message, reply_email FROM feedback')).toEqual([
      { message: MESSAGE, reply_email: EMAIL },
    ]);
  });

  test("with a member's id does not replace that member's text", async ({
    testEnv,
    callApi,
    token,
  }) => {
    const id = randomUUID();
    await callApi('POST /feedback', { token, body: { id, message: MESSAGE } });
    await callApi('POST /feedback', { body: { id, message: 'From another sender.' } });
    expect(await selectRows(testEnv.db, 'SELECT message FROM feedback')).toHaveLength(2);
  });

  test('loses its user and reply address when the account is deleted', async ({
    testEnv,
    callApi,
    token,
  }) => {
    await callApi('POST /feedback', { token, body: { message: MESSAGE, replyEmail: EMAIL } });
    await callApi('DELETE /me', { token });
    expect(
      await selectRows(testEnv.db, 'SELECT user_id, reply_email, message FROM feedback'),
    ).toEqual([{ user_id: null, reply_email: null, message: MESSAGE }]);
  });

  test('is limited to 20 messages per client', async ({ callApi }) => {
    const responses = await Promise.all(
      Array.from({ length: 21 }, () => callApi('POST /feedback', { body: { message: MESSAGE } })),
    );
    expect(responses.filter(({ status }) => status === 429)).toHaveLength(1);
  });
});

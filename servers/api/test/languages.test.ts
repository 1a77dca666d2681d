import { addClosure, takeMailedLink } from '@placard/dev/support/api.client';
import { expect } from 'vitest';
import { takeMessages, watchCity } from './support/alert.helpers';
import { EMAIL, test } from './support/fixtures';

test.for([
  ['es', "Vesparello's Pizza: Clausurado", 'encontró indicios de ratas'],
  ['zh', "Vesparello's Pizza：被勒令停业", '发现了大鼠的迹象'],
])(
  'an alert is written in the language %s',
  async ([language, subject, finding], { testEnv, callApi, token }) => {
    await callApi('PUT /me/language', { token, body: { language } });
    await watchCity(testEnv, callApi, token);
    addClosure(testEnv, testEnv.city.gradeA);
    await testEnv.runImport();
    expect(await takeMessages(testEnv)).toMatchObject([
      { subject, text: expect.stringContaining(finding) },
    ]);
  },
);

test('a reset mail is written in the language of its request', async ({
  testEnv,
  callApi,
  token,
}) => {
  await callApi('POST /auth/reset', { token, body: { email: EMAIL, language: 'es' } });
  expect((await takeMailedLink(testEnv, '/reset-password')).message.subject).toBe(
    'Restablece tu contraseña de Placard',
  );
});

test('an unknown language is refused', async ({ callApi, token }) => {
  expect((await callApi('PUT /me/language', { token, body: { language: 'fr' } })).status).toBe(400);
});

test('an error has its English message, and the reason and values to translate it', async ({
  callApi,
}) => {
  const requestReset = () => callApi('POST /auth/reset', { body: { email: EMAIL } });
  for (let attempt = 0; attempt < 3; attempt++) await requestReset();
  expect((await requestReset()).error).toEqual({
    code: 'RATE_LIMITED',
    message: 'Too many tries. Try again in 30 minutes.',
    reason: 'rateLimited',
    values: { count: 30 },
  });
});

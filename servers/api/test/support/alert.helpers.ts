import { takeMailedLink } from '@placard/dev/support/api.client';
import { DAY_MS } from '@placard/domain';
import { waitForEmptyQueue } from './fixtures';

/** Saves every restaurant of the city, and turns on alerts with a confirmed address. */
export async function watchCity(testEnv, callApi, token) {
  for (const { camis } of Object.values(testEnv.city))
    await callApi(`PUT /favorites/${camis}`, { token });
  await callApi('PUT /me/alerts', { token, body: { enabled: true } });
  const link = await takeMailedLink(testEnv, '/confirm-email');
  await callApi('POST /me/email/confirm', { token, body: { token: link.token } });
}

export function importNextDay(testEnv, dayCount = 1) {
  testEnv.time.shiftMs += dayCount * DAY_MS;
  return testEnv.runImport();
}

/** Runs every queued job without its backoff, and takes the delivered messages out of the inbox. */
export async function takeMessages(testEnv) {
  await testEnv.db.query(`
    SELECT graphile_worker.reschedule_jobs(ARRAY(SELECT id FROM graphile_worker.jobs), run_at => now())`);
  await waitForEmptyQueue(testEnv);
  return testEnv.inbox.messages.splice(0);
}

export const takeSubjects = async testEnv =>
  (await takeMessages(testEnv)).map(({ subject }) => subject);

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { addClosure, addDowngrade, waitUntil } from '@placard/dev/support/api.client';
import { ACTIONS, TYPES } from '@placard/dev/support/city.rows';
import { addDays, cityDate } from '@placard/domain';
import { describe, expect } from 'vitest';
import { REMOVAL_GRACE_DAYS } from '../src/services/members/alert.service';
import { importNextDay, takeMessages, takeSubjects, watchCity } from './support/alert.helpers';
import { selectRows, test, waitForFailedJob } from './support/fixtures';

test.beforeEach(({ testEnv, callApi, token }) => watchCity(testEnv, callApi, token));

function addVisit(testEnv, restaurant, fields) {
  restaurant.visits.push({ date: cityDate(testEnv.clock()), ...fields });
}

describe('a new inspection that keeps the grade', () => {
  test.for([
    [{ score: 56, codes: ['04K'] }, /C range \(56 points.*signs of rats/],
    [{ score: 14, codes: ['02B'] }, /B range \(14 points.*food temperature/i],
    [{ score: 9, grade: 'A', codes: ['04L'] }, /signs of mice/],
  ])('with %j is mailed with what was found', async ([fields, expectedText], { testEnv }) => {
    addVisit(testEnv, testEnv.city.gradeA, fields);
    await importNextDay(testEnv);
    expect(await takeMessages(testEnv)).toMatchObject([
      { subject: "Vesparello's Pizza: New inspection", text: expect.stringMatching(expectedText) },
    ]);
  });

  test('with 13 points and no pests is not mailed', async ({ testEnv }) => {
    addVisit(testEnv, testEnv.city.gradeA, { score: 13, grade: 'A', codes: ['10F'] });
    await importNextDay(testEnv);
    expect(await takeSubjects(testEnv)).toEqual([]);
  });
});

describe('data that is missing for a day and returns is not mailed', () => {
  test.for(['gradeB', 'closed', 'reopened', 'cautioned'])(
    'the newest inspection of %s',
    async (key, { testEnv }) => {
      const visit = testEnv.city[key].visits.pop();
      await importNextDay(testEnv);
      expect(await takeSubjects(testEnv)).toEqual([]);
      testEnv.city[key].visits.push(visit);
      await importNextDay(testEnv);
      expect(await takeSubjects(testEnv)).toEqual([]);
    },
  );

  test('a closure from 797 days ago at an open A', async ({ testEnv }) => {
    const closure = {
      date: addDays(cityDate(testEnv.clock()), -797),
      score: 60,
      action: ACTIONS.closed,
    };
    const { gradeA } = testEnv.city;
    for (const visits of [
      [closure, ...gradeA.visits],
      gradeA.visits,
      [closure, ...gradeA.visits],
    ]) {
      gradeA.visits = visits;
      await importNextDay(testEnv);
      expect(await takeSubjects(testEnv)).toEqual([]);
    }
  });

  test('a whole restaurant', async ({ testEnv }) => {
    const { gradeB } = testEnv.city;
    delete testEnv.city.gradeB;
    await importNextDay(testEnv);
    expect(await takeSubjects(testEnv)).toEqual([]);
    testEnv.city.gradeB = gradeB;
    await importNextDay(testEnv);
    expect(await takeSubjects(testEnv)).toEqual([]);
  });
});

test('a closure that stays missing is retracted after the grace period', async ({ testEnv }) => {
  testEnv.city.closed.visits.pop();
  await importNextDay(testEnv);
  await importNextDay(testEnv, REMOVAL_GRACE_DAYS);
  expect(await takeSubjects(testEnv)).toEqual([
    'Wobbly Walrus Tavern: No longer recorded as closed',
  ]);
});

test('a reopening corrected to re-closed is mailed as closed', async ({ testEnv }) => {
  testEnv.city.reopened.visits[2].action = ACTIONS.reclosed;
  await importNextDay(testEnv);
  expect(await takeSubjects(testEnv)).toEqual(['Gallant Ladle: Closed']);
});

test('a failed reopening check is mailed as still closed, after a new closure', async ({
  testEnv,
}) => {
  addVisit(testEnv, testEnv.city.closed, {
    type: TYPES.reopening,
    action: ACTIONS.reclosed,
    score: 40,
  });
  addClosure(testEnv, testEnv.city.nameless);
  await importNextDay(testEnv);
  const [{ text }] = await takeMessages(testEnv);
  expect(text).toMatch(/Name not on file: Closed.*Wobbly Walrus Tavern: Still closed/s);
});

test("a hearing's grade is mailed with its inspection's findings", async ({ testEnv }) => {
  testEnv.city.pending.visits[1].grade = 'B';
  await importNextDay(testEnv);
  const [{ text }] = await takeMessages(testEnv);
  expect(text).toMatch(/Grade Pending → B.*27 points.*signs of mice/s);
});

test('mail deferred across two imports arrives once, with the present state', async ({
  testEnv,
}) => {
  const { closed } = testEnv.city;
  testEnv.inbox.fault = 'defer';
  addVisit(testEnv, closed, { type: TYPES.reopening, action: ACTIONS.reopened });
  await importNextDay(testEnv);
  await waitForFailedJob(testEnv);
  addClosure(testEnv, closed);
  await importNextDay(testEnv);
  testEnv.inbox.fault = null;
  expect(await takeSubjects(testEnv)).toEqual(['Wobbly Walrus Tavern: Closed']);
});

test('what changed while alerts were off is not mailed later', async ({
  testEnv,
  callApi,
  token,
}) => {
  await callApi('PUT /me/alerts', { token, body: { enabled: false } });
  addDowngrade(testEnv, testEnv.city.gradeA);
  await importNextDay(testEnv);
  await callApi('PUT /me/alerts', { token, body: { enabled: true } });
  await importNextDay(testEnv);
  expect(await takeSubjects(testEnv)).toEqual([]);
});

describe('after a 550', () => {
  test.beforeEach(async ({ testEnv }) => {
    Object.assign(testEnv.inbox, { fault: 'refuse', attemptCount: 0 });
    addDowngrade(testEnv, testEnv.city.gradeA);
    await importNextDay(testEnv);
    await takeMessages(testEnv);
  });

  test('the mail is not retried, even by the next import', async ({ testEnv }) => {
    await importNextDay(testEnv);
    await takeMessages(testEnv);
    expect(testEnv.inbox.attemptCount).toBe(1);
  });

  test('no token is stored', async ({ testEnv }) => {
    expect(await selectRows(testEnv.db, 'SELECT purpose FROM mailed_tokens')).toEqual([]);
  });
});

test('an alert that was being sent during SIGKILL is sent after a restart', async ({ testEnv }) => {
  await testEnv.server.stop();
  Object.assign(testEnv.inbox, { fault: 'hang', attemptCount: 0 });
  addDowngrade(testEnv, testEnv.city.gradeA);
  await testEnv.importCity();
  const entryPath = join(import.meta.dirname, 'support/server.process.ts');
  const child = spawn(process.execPath, ['--import', 'tsx', entryPath], {
    env: { ...process.env, ...testEnv.env },
  });
  await waitUntil(() => testEnv.inbox.attemptCount);
  child.kill('SIGKILL');
  await once(child, 'exit');

  const { lockTimeoutMs } = testEnv.server.context.settings.jobs;
  const sql = `SELECT FROM graphile_worker.jobs WHERE locked_at < now() - interval '${lockTimeoutMs} ms'`;
  await waitUntil(async () => (await testEnv.db.query(sql)).rowCount);
  testEnv.inbox.fault = null;
  await testEnv.startReplica();
  expect(await takeSubjects(testEnv)).toEqual(["Vesparello's Pizza: A → B"]);
});

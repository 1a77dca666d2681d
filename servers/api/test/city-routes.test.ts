import { invent } from '@placard/dev/fixtures/restaurants';
import { addDowngrade } from '@placard/dev/support/api.client';
import { TYPES } from '@placard/dev/support/city.rows';
import { addDays, cityDate } from '@placard/domain';
import * as schemas from '@placard/domain/schemas';
import Type from 'typebox';
import { Check } from 'typebox/schema';
import { describe, expect } from 'vitest';
import { insertPreview } from '../src/services/catalog/preview.service';
import { test } from './support/fixtures';

const findEvent = async (callApi, kind, id) =>
  (await callApi(`GET /grade-events?kind=${kind}`)).data.find(event => event.restaurantId === id);

test.for([
  ['/restaurants?q=pizza&borough=', schemas.SearchPageSchema],
  ['/restaurants/90000011', schemas.Reply(schemas.RestaurantDetailSchema)],
  ['/restaurants/90000014', schemas.Reply(schemas.RestaurantDetailSchema)],
  ['/restaurants/90000006/alternatives', schemas.Reply(Type.Array(schemas.NearbyRestaurantSchema))],
  ['/grade-events?kind=closed', schemas.Page(schemas.GradeEventSchema)],
  ['/catalog/blocks/2', schemas.Reply(schemas.CatalogPartSchema)],
])('GET %s matches its schema', async ([path, schema], { callApi }) => {
  expect(Check(schema, JSON.parse((await callApi(`GET ${path}`)).text))).toBe(true);
});

test('an inspection equals its copy in the restaurant detail', async ({ callApi }) => {
  const [expected] = (await callApi('GET /restaurants/90000001')).data.inspections;
  expect((await callApi(`GET /inspections/${expected.id}`)).data).toEqual(expected);
});

test('a violation has its code, description and critical flag', async ({ callApi }) => {
  const [inspection] = (await callApi('GET /restaurants/90000001')).data.inspections;
  expect(inspection.violations[0]).toEqual({
    id: `${inspection.id}-04L`,
    inspectionId: inspection.id,
    code: '04L',
    description: 'Mice, or signs of mice, were found on the premises.',
    critical: 'Critical',
  });
});

test('nextCursor pages to the end of a search', async ({ callApi }) => {
  const first = await callApi('GET /restaurants?q=pizza&limit=1');
  const second = await callApi(`GET /restaurants?q=pizza&limit=1&cursor=${first.nextCursor}`);
  expect(first).toMatchObject({ total: 2, data: [{ id: '90000001' }] });
  expect(second).toMatchObject({ total: 2, data: [{ id: '90000002' }], nextCursor: null });
});

test('invalid parameters are named in a 400 response', async ({ callApi }) => {
  for (const [query, expectedMessage] of [
    ['q=p', /^q must/],
    ['q=pizza&limit=101', /^limit must/],
    ['borough=Jersey', /^borough must be one of Manhattan/],
    ['q=pizza&cursor=forged', /^cursor is not valid/],
    ['lat=40.7', /both lat and lng/],
  ]) {
    expect(await callApi(`GET /restaurants?${query}`)).toMatchObject({
      status: 400,
      error: { message: expect.stringMatching(expectedMessage) },
    });
  }
});

test('the OpenAPI document lists the routes', async ({ callApi }) => {
  expect(Object.keys((await callApi('GET /openapi.json')).paths)).toEqual(
    expect.arrayContaining(['/restaurants/{id}', '/favorites', '/auth/apple']),
  );
});

test('the link preview escapes markup in a name', async ({ callApi }) => {
  const { data } = await callApi('GET /restaurants/90000014');
  const html = insertPreview('<!-- preview --><!-- /preview -->', data, 'https://placard.example');
  expect(html).toContain(
    '<title>&lt;/title&gt;&lt;script&gt;alert(&quot;x&quot;)&lt;/script&gt; O&#39;TANSY $&amp; SONS: Grade A',
  );
  expect(html).not.toContain('<script');
});

describe('caching', () => {
  test('a matching ETag gets status 304', async ({ callApi }) => {
    for (const route of [
      'GET /restaurants/90000001',
      'GET /catalog/blocks/0',
      'GET /grade-events',
      'GET /meta',
    ]) {
      const headers = { 'if-none-match': (await callApi(route)).headers.get('etag') };
      expect((await callApi(route, { headers })).status, route).toBe(304);
    }
  });

  test('an import invalidates the ETag', async ({ testEnv, callApi }) => {
    const headers = {
      'if-none-match': (await callApi('GET /restaurants/90000001')).headers.get('etag'),
    };
    addDowngrade(testEnv, testEnv.city.gradeA);
    await testEnv.runImport();
    expect((await callApi('GET /restaurants/90000001', { headers })).data.currentGrade).toBe('B');
  });

  test('a public response is cacheable for under a minute', async ({ callApi }) => {
    expect((await callApi('GET /restaurants?q=pizza')).headers.get('cache-control')).toBe(
      'public, max-age=0, s-maxage=50',
    );
  });

  test('member, position and error responses are not cacheable', async ({ callApi, token }) => {
    for (const path of ['/me', '/favorites', '/restaurants?lat=40.7&lng=-73.9', '/restaurants/1']) {
      expect((await callApi(`GET ${path}`, { token })).headers.get('cache-control'), path).toBe(
        'no-store',
      );
    }
  });
});

describe('when the city rewrites its records', () => {
  test('a 60-day-old Z rewritten to B is A → B dated today', async ({ testEnv, callApi }) => {
    const today = cityDate(testEnv.clock());
    const visit = { date: addDays(today, -60), type: TYPES.again, score: 25, grade: 'Z' };
    testEnv.city.nameless.visits.push(visit);
    await testEnv.runImport();
    visit.grade = 'B';
    await testEnv.runImport();
    expect(await findEvent(callApi, 'graded', '90000012')).toMatchObject({
      fromGrade: 'A',
      toGrade: 'B',
      date: today,
    });
  });

  test('a dismissed violation is removed', async ({ testEnv, callApi }) => {
    testEnv.city.gradeA.visits[1].codes = ['10F'];
    await testEnv.runImport();
    const [inspection] = (await callApi('GET /restaurants/90000001')).data.inspections;
    expect(inspection).toMatchObject({ hasCritical: false, violations: [{ code: '10F' }] });
  });

  test('an administrative row on the closing day reopens nothing', async ({ testEnv, callApi }) => {
    const { visits } = testEnv.city.closed;
    visits.push({ date: visits[1].date, type: TYPES.paperwork, codes: ['20-04'] });
    await testEnv.runImport();
    expect((await callApi('GET /restaurants/90000007')).data.status).toBe('closed');
    expect(await findEvent(callApi, 'reopened', '90000007')).toBeUndefined();
  });

  test('the B filter finds one late B among 600 new As', async ({ testEnv, callApi }) => {
    const visits = [{ date: cityDate(testEnv.clock()), score: 5, grade: 'A' }];
    for (let id = 1000; id < 1600; id++) testEnv.city[id] = invent(`8000${id}`, 'NEWCOMER', visits);
    testEnv.city.pending.visits[1].grade = 'B';
    await testEnv.runImport();
    const { data } = await callApi('GET /grade-events?grade=B');
    expect(data[0]).toMatchObject({ restaurantId: '90000004', toGrade: 'B' });
  });

  describe('a removed restaurant', () => {
    async function removeRestaurant(testEnv) {
      const { gradeB } = testEnv.city;
      delete testEnv.city.gradeB;
      await testEnv.runImport();
      return gradeB;
    }

    test('keeps its detail and inspections', async ({ testEnv, callApi }) => {
      await removeRestaurant(testEnv);
      expect((await callApi('GET /restaurants/90000002')).data).toMatchObject({
        listed: false,
        inspections: [{ grade: 'B' }, { grade: 'A' }],
      });
    });

    test('leaves search and the feed', async ({ testEnv, callApi }) => {
      await removeRestaurant(testEnv);
      expect((await callApi('GET /restaurants?q=drowsy')).total).toBe(0);
      expect(await findEvent(callApi, 'graded', '90000002')).toBeUndefined();
    });

    test('returns without new events', async ({ testEnv }) => {
      testEnv.city.gradeB = await removeRestaurant(testEnv);
      expect(await testEnv.runImport()).toMatchObject({ added: 0, changed: 1, events: 0 });
    });
  });
});

import { createHash } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  applyParts,
  CATALOG_FORMAT,
  decodePart,
  deserializeCatalog,
  EMPTY_CATALOG_DATA,
  INDEX_FORMAT,
  openCatalog,
  serializeCatalog,
} from '../src/catalog';
import { buildHistory, CLOSED, PROPERTY_OPTIONS } from './support/builders';
import { buildCatalog, buildEntry, buildPart } from './support/catalog.builders';

const CLOSURE_EVENT = {
  id: '7',
  kind: 'closed',
  fromGrade: null,
  toGrade: null,
  stillClosed: false,
  date: '2026-03-01',
};

const FULL_ENTRY = buildEntry({
  name: 'A, B; "C" 鹭 🍕',
  phone: '2125550142',
  cuisine: 'Pizza',
  lat: 40.71234,
  lng: -73.98765,
  history: buildHistory(
    ['2025-03-01', { score: 0, grade: 'A', gradeDate: '2025-03-04' }],
    [
      '2026-03-01',
      {
        score: 60,
        action: CLOSED,
        citations: [
          ['04L', 1, 'Critical'],
          ['20-01', null, 'Not Applicable'],
        ],
        revision: { previousScore: null, previousGrade: 'Pending', date: '2026-04-01' },
      },
    ],
  ),
  events: [CLOSURE_EVENT],
});

const readChunks = chunks => deserializeCatalog(chunks.length, async index => chunks[index]);

describe('a part', () => {
  test('preserves every field', async () => {
    const entries = [FULL_ENTRY, buildEntry({ id: '2', name: null, listed: false })];
    const part = JSON.parse(JSON.stringify(await buildPart(entries)));
    expect(await decodePart(part)).toEqual(entries);
  });

  test('can be empty', async () => {
    expect(await decodePart(await buildPart([]))).toEqual([]);
  });

  test('with a missing cell is rejected', async () => {
    const part = await buildPart([FULL_ENTRY, buildEntry({ id: '2' })]);
    part.columns.street = 'BROADWAY';
    await expect(decodePart(part)).rejects.toThrow('unequal cell counts');
  });
});

describe('a serialized catalog', () => {
  test('deserializes to equal data', async () => {
    const { data } = await buildCatalog([FULL_ENTRY]);
    expect(await readChunks([...serializeCatalog(data)])).toEqual({ data, isIndexRebuilt: false });
  });

  test('with another index format is indexed again', async () => {
    const { data } = await buildCatalog([FULL_ENTRY]);
    const [preamble, entries] = serializeCatalog(data);
    const chunks = [preamble.replace(/(indexFormat\W+)\d+/, '$10'), entries];
    expect(await readChunks(chunks)).toEqual({ data, isIndexRebuilt: true });
  });
});

// When a digest changes, increment the format beside it, or devices will keep their old data.
test('each format number stands for one encoding', async () => {
  const getDigest = value =>
    createHash('sha1').update(JSON.stringify(value)).digest('hex').slice(0, 8);
  const { encodedEntries, terms, numbers } = (await buildCatalog([FULL_ENTRY])).data;
  expect(
    `catalog ${CATALOG_FORMAT}: ${getDigest(encodedEntries)}, index ${INDEX_FORMAT}: ${getDigest([terms, numbers])}`,
  ).toMatchInlineSnapshot(`"catalog 2: 7a8efc5b, index 2: 97f9cc0c"`);
});

test('applying changes gives the same index as building from scratch', async () => {
  const entry = fc
    .record({
      id: fc.constantFrom('1', '10', '2', '20', '3'),
      name: fc.constantFrom('DROWSY HERON', 'HERON & HERON', 'ZINC', 'AMBER WOK', null),
      building: fc.constantFrom('900', '12A', null),
      listed: fc.boolean(),
    })
    .map(buildEntry);
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.array(entry, { maxLength: 3 }), { maxLength: 5 }),
      async batches => {
        let data = EMPTY_CATALOG_DATA;
        for (const batch of batches) data = await applyParts(data, [await buildPart(batch)]);
        const expected = (await buildCatalog(batches.flat())).data;
        expect([data.terms, data.numbers]).toEqual([expected.terms, expected.numbers]);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('applying changes leaves the previous version unchanged', async () => {
  const { data } = await buildCatalog([FULL_ENTRY]);
  const expected = structuredClone(data);
  await applyParts(data, [await buildPart([buildEntry({ cuisine: 'Thai' })])]);
  expect(data).toEqual(expected);
});

test('a name that was changed is no longer found', async () => {
  const { data } = await buildCatalog([buildEntry({ name: 'DROWSY HERON' })]);
  const catalog = openCatalog(
    await applyParts(data, [await buildPart([buildEntry({ name: 'ZINC' })])]),
  );
  expect(catalog.searchRestaurants({ q: 'drowsy' }).total).toBe(0);
});

test('an id that is a prefix of another is not found', async () => {
  expect((await buildCatalog([buildEntry({ id: '10' })])).findDetail('1')).toBeUndefined();
});

describe('ties are broken by restaurant id', () => {
  const entries = ['3', '1', '2'].map(id => buildEntry({ id, events: [CLOSURE_EVENT] }));

  test('in a search', async () => {
    const { data } = (await buildCatalog(entries)).searchRestaurants({ q: 'heron' });
    expect(data.map(hit => hit.restaurant.id)).toEqual(['1', '2', '3']);
  });

  test('in a feed', async () => {
    const { data } = (await buildCatalog(entries)).listGradeEvents(
      { kind: 'closed' },
      '2026-03-02',
    );
    expect(data.map(event => event.restaurantId)).toEqual(['1', '2', '3']);
  });

  test('among neighbors', async () => {
    expect((await buildCatalog(entries)).findNeighbors('2').map(({ id }) => id)).toEqual([
      '1',
      '3',
    ]);
  });
});

test.each([
  ['2026-02-28', 0],
  ['2026-03-01', 1],
  ['2026-03-31', 1],
  ['2026-04-01', 0],
])('on %s the 30-day feed has %i events of March 1', async (today, expectedTotal) => {
  const catalog = await buildCatalog([FULL_ENTRY]);
  expect(catalog.listGradeEvents({ kind: 'closed' }, today).total).toBe(expectedTotal);
});

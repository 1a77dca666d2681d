import { join } from 'node:path';
import { cityDate } from '@placard/domain';
import { BLOCK_COUNT } from '@placard/domain/catalog';
import { expect, onTestFinished, test } from 'vitest';
import { makeQuestions } from '../bench/search.queries';
import { inventCity } from '../sample-city/city';
import { addClosure, createApiCaller } from '../support/api.client';
import { bundleForHermes, IS_HERMES_AVAILABLE, runOnHermes } from '../support/hermes';
import { startTestEnvironment } from '../support/test.environment';
import { runCatalogScenario } from './support/catalog.scenario';

const POSITION = { lat: 40.758, lng: -73.9855 };
const SEARCHES = [
  ...[
    'thai astoria',
    'times square',
    'comida china en el bronx',
    '法拉盛 火锅',
    'Café Miraboison',
    'pizza near times square',
    'broadway & w 37th st',
    'https://www.yelp.com/biz/gallant-ladle-new-york',
  ].map(q => ({ q })),
  { q: 'tacos near me', ...POSITION },
  { neighborhood: 'Midtown', sort: 'cleanest' },
  POSITION,
];

/** Returns the real server's responses for a sample city and a later day, with queries about it. */
async function buildScenario() {
  const testEnv = await startTestEnvironment();
  onTestFinished(testEnv.stop);
  const fetchData = async path =>
    (await createApiCaller(testEnv.server.address)(`GET ${path}`)).data;
  const today = cityDate(testEnv.clock());
  for (const restaurant of inventCity(today, 400)) testEnv.city[restaurant.camis] = restaurant;
  await testEnv.runImport();
  const blocks = await Promise.all(
    Array.from({ length: BLOCK_COUNT }, (_, index) => fetchData(`/catalog/blocks/${index}`)),
  );
  addClosure(testEnv, testEnv.city.gradeA);
  await testEnv.runImport();
  const changes = await fetchData(`/catalog/changes?since=${blocks[0].header.version}`);

  const ids = Object.values(testEnv.city).map(({ camis }) => camis);
  const restaurants = ids.map(testEnv.server.context.catalog.snapshot.findRestaurant);
  const generatedSearches = makeQuestions(restaurants, 20, 'hermes').map(({ q }) => ({
    q,
    limit: 5,
  }));
  return { blocks, changes, searches: [...SEARCHES, ...generatedSearches], ids, today };
}

test.runIf(IS_HERMES_AVAILABLE)(
  'the catalog and search answer on Hermes as they do on Node',
  async () => {
    const scenario = await buildScenario();
    const script = await bundleForHermes(join(import.meta.dirname, 'support/hermes.entry.ts'));
    const { output } = await runOnHermes(script, { scenario: [JSON.stringify(scenario)] });
    const expected = await runCatalogScenario(scenario);
    expect(expected.searches.filter(({ total }) => total > 0).length).toBeGreaterThan(200);
    expect(JSON.parse(output)).toEqual(expected);
  },
);

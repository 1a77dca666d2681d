import {
  applyParts,
  CATALOG_FORMAT,
  EMPTY_CATALOG_DATA,
  encodePart,
  openCatalog,
  toInspectionEntry,
} from '@placard/domain/catalog';
import axios, { AxiosError } from 'axios';

export const RESTAURANT_ID = '90000001';

export const USER = {
  id: 'user-1',
  email: 'diner@placard.example',
  emailConfirmed: false,
  alerts: false,
};

function buildEntry(grade, updatedAt) {
  const inspection = toInspectionEntry({
    id: 'initial',
    date: '2026-05-01',
    type: 'Cycle Inspection / Initial Inspection',
    action: 'Violations were cited in the following area(s).',
    score: 12,
    grade,
    gradeDate: '2026-05-01',
    revision: null,
    citations: [['10F', 1, 'Not Critical']],
  });
  return {
    id: RESTAURANT_ID,
    name: "VESPARELLO'S PIZZA",
    building: '1401',
    street: 'BROADWAY',
    borough: 'Manhattan',
    zip: '10018',
    phone: '2125550101',
    cuisine: 'Pizza',
    nta: 'MN17',
    lat: 40.7505,
    lng: -73.987,
    listed: true,
    updatedAt,
    inspections: [inspection],
    events: [],
  };
}

export const buildFavorite = restaurant => ({
  restaurantId: restaurant.id,
  restaurant,
  lastSeenGrade: 'A',
  lastSeenStatus: 'open',
  lastSeenListed: true,
  lastSeenClosedDate: null,
  lastSeenInspectionDate: '2026-05-01',
  changed: false,
  newInspection: false,
});

const buildPage = items => ({ data: items, total: items.length, nextCursor: null });

/** The responses of a server whose one restaurant has `grade`, which is also its catalog version. */
async function buildResponses(grade) {
  const lastRefreshedAt = new Date().toISOString();
  const header = { version: grade, lastRefreshedAt, recordDate: '2026-07-19', hasRatings: true };
  const descriptions = { 1: 'A shelf was worn.' };
  const part = await encodePart({ header, descriptions }, [buildEntry(grade, lastRefreshedAt)]);
  const catalog = openCatalog(await applyParts(EMPTY_CATALOG_DATA, [part]));
  const restaurant = catalog.findRestaurant(RESTAURANT_ID);
  return {
    'GET /meta': {
      data: {
        lastRefreshedAt,
        recordDate: null,
        restaurantCount: 1,
        catalogFormat: CATALOG_FORMAT,
        catalogVersion: header.version,
        source: 'Fixtures',
        notice: null,
        publicUrl: 'https://placard.example',
        features: {
          mail: true,
          apple: {
            redirect: { clientId: 'web-id', redirectUri: 'https://placard.example/return' },
          },
        },
      },
    },
    'GET /catalog/changes': { data: part },
    'GET /catalog/blocks/0': { data: part },
    'GET /catalog/blocks/*': { data: await encodePart({ header, descriptions }, []) },
    'GET /restaurants': {
      ...buildPage([{ ...restaurant, similar: false, outsidePlace: false, distanceMeters: null }]),
      interpretation: { cuisine: null, place: null, matchCount: 1 },
    },
    [`GET /restaurants/${RESTAURANT_ID}`]: { data: catalog.findDetail(RESTAURANT_ID) },
    [`GET /restaurants/${RESTAURANT_ID}/branches`]: { data: [] },
    'GET /grade-events': { ...buildPage([]), totalsByDate: {} },
    [`GET /place/${RESTAURANT_ID}`]: {
      data: {
        rating: 4.5,
        reviewCount: 10,
        priceLevel: 1,
        hours: null,
        website: 'https://vesparello.example',
        source: { name: 'Sample Reviews', url: null, logoUrl: null, starsUrl: null },
      },
    },
    'POST /auth/apple': { data: { token: 'session-token', user: USER } },
    'GET /me': { data: USER },
    'GET /favorites': buildPage([buildFavorite(restaurant)]),
  };
}

/** Serves axios requests from fixtures. Requires fake timers. */
export async function mockApi() {
  const api = {
    requests: [],
    responses: {},
    isReachable: true,
    listRequests: route => api.requests.filter(request => request.route === route),
    async importGrade(grade) {
      [api.responses] = await Promise.all([
        buildResponses(grade),
        jest.advanceTimersByTimeAsync(50),
      ]);
    },
  };
  await api.importGrade('A');

  axios.defaults.adapter = async config => {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    api.requests.push({ route, ...config });
    if (!api.isReachable) throw new AxiosError('Network Error');
    const data = api.responses[route] ?? api.responses[route.replace(/\d+$/, '*')] ?? '';
    return { status: data ? 200 : 204, statusText: '', headers: {}, config, data };
  };
  return api;
}

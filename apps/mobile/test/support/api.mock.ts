import axios from 'axios';

const RESTAURANT = {
  id: '90000001',
  name: "VESPARELLO'S PIZZA",
  building: '1401',
  street: 'BROADWAY',
  borough: 'Manhattan',
  zip: '10018',
  phone: '2125550101',
  cuisine: 'Pizza',
  lat: 40.7505,
  lng: -73.987,
  currentGrade: 'A',
  gradeDate: '2026-05-01',
  latestScore: 12,
  lastInspectionDate: '2026-05-01',
  caution: null,
  status: 'open',
  closedDate: null,
  reopenedDate: null,
  listed: true,
  placeId: '90000001-0',
  updatedAt: '2026-07-20T01:00:00.000Z',
};

const USER = { id: 'user-1', email: 'diner@placard.example', emailConfirmed: false, alerts: false };

const buildPage = items => ({ data: items, total: items.length, nextCursor: null });

const RESPONSES = {
  'GET /meta': {
    data: {
      lastRefreshedAt: null,
      recordDate: null,
      restaurantCount: 1,
      source: 'Fixtures',
      notice: null,
      publicUrl: 'https://placard.example',
      features: {
        mail: true,
        apple: { redirect: { clientId: 'web-id', redirectUri: 'https://placard.example/return' } },
      },
    },
  },
  'GET /restaurants': buildPage([{ ...RESTAURANT, similar: false, distanceMeters: null }]),
  'GET /restaurants/90000001': { data: { ...RESTAURANT, neighborCount: 0, inspections: [] } },
  'GET /grade-events': buildPage([]),
  'GET /place/90000001-0': {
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
  'GET /favorites': buildPage([
    {
      restaurantId: RESTAURANT.id,
      restaurant: RESTAURANT,
      lastSeenGrade: 'A',
      lastSeenStatus: 'open',
      lastSeenListed: true,
      lastSeenClosedDate: null,
      changed: false,
    },
  ]),
};

/** Serves axios requests from fixtures. Returns a function that lists the requests to a route. */
export function mockApi() {
  const requests = [];
  axios.defaults.adapter = async config => {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    requests.push({ route, ...config });
    const data = RESPONSES[route] ?? '';
    return { status: data ? 200 : 204, statusText: '', headers: {}, config, data };
  };
  return route => requests.filter(request => request.route === route);
}

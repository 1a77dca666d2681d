import { hash } from 'node:crypto';
import { setForReading } from '@placard/messages';
import escapeHtml from 'escape-html';
import { createDice, type Dice } from '../support/dice';
import { sendHtml, sendJson, serve } from '../support/loopback';

const KEY = 'local-ratings-key';

const DAYS = [
  [['1100', '2200']],
  [['0700', '1900']],
  [['1700', '0200']],
  [
    ['1130', '1500'],
    ['1700', '2230'],
  ],
  [['0000', '0000']],
];

const DESCRIPTORS = ['Kitchen', 'Cafe', 'Bar & Grill', 'Eatery'];
const ABBREVIATIONS: Record<string, string> = {
  Street: 'St',
  Avenue: 'Ave',
  Boulevard: 'Blvd',
  Road: 'Rd',
  East: 'E',
  West: 'W',
};
/** About 45 m, as between two geocoders. */
const GEOCODING_ERROR_DEGREES = 0.0004;

/** Directories seldom have the name on the permit: they add a descriptor or a location. */
function respellName(query: URLSearchParams, random: Dice): string {
  const name = setForReading(query.get('name') ?? '')
    .replaceAll("'", '’')
    .replace(' & ', ' and ');
  return random.pick([`${name} ${random.pick(DESCRIPTORS)}`, `${name} - ${query.get('city')}`]);
}

const respellAddress = (address: string) =>
  address.replace(/^(\d+)[A-Z]\b/, '$1').replace(/\w+/g, word => ABBREVIATIONS[word] ?? word);

/** A business made up to fit what was asked for. The same question gives the same one. */
function inventBusiness(query: URLSearchParams, origin: string) {
  const id = hash('sha1', `${query.get('name')}|${query.get('address1')}`, 'base64url').slice(
    0,
    22,
  );
  const random = createDice(id);
  const shifts = random.pick(DAYS);
  const days = random.chance(0.2) ? [1, 2, 3, 4, 5, 6] : [0, 1, 2, 3, 4, 5, 6];
  const match = {
    id,
    name: respellName(query, random),
    phone: query.get('phone') ?? '',
    location: {
      address1: respellAddress(query.get('address1') ?? ''),
      zip_code: query.get('postal_code'),
    },
    coordinates: query.has('latitude')
      ? {
          latitude: Number(query.get('latitude')) + GEOCODING_ERROR_DEGREES,
          longitude: Number(query.get('longitude')),
        }
      : null,
  };
  const details = {
    is_closed: false,
    url: `${origin}/page/${id}`,
    rating: random.between(25, 49) / 10,
    review_count: random.between(3, 2400),
    price: random.pick(['$', '$$', '$$', '$$$', undefined]),
    hours: [
      {
        hours_type: 'REGULAR',
        open: days.flatMap(day => shifts.map(([start, end]) => ({ day, start, end }))),
      },
    ],
    attributes: { business_url: `${origin}/page/${id}` },
  };
  return { match, details };
}

/** A ratings provider that speaks Yelp Places' wire format. Only for invented restaurants. */
export async function startRatings() {
  const known = new Map<string, ReturnType<typeof inventBusiness>>();
  const state = {
    calls: [] as URL[],
    fault: null as 'fail' | 'hang' | 'malformed' | 'refuse' | 'throttle' | null,
    /** Fields to put on every business in place of its own. */
    overrides: {} as Record<string, unknown>,
  };

  const server = await serve((url, request, response) => {
    const refuse = (status: number, code: string) =>
      sendJson(response, status, { error: { code, description: code } });
    const business = known.get(url.pathname.split('/').at(-1) ?? '');
    if (url.pathname.startsWith('/page/')) {
      return sendHtml(
        response,
        escapeHtml(business?.match.name ?? 'Sample page'),
        '<p>This restaurant is invented.</p>',
      );
    }

    state.calls.push(url);
    if (request.headers.authorization !== `Bearer ${KEY}`) return refuse(401, 'TOKEN_INVALID');
    if (state.fault === 'refuse') return refuse(403, 'AUTHORIZATION_ERROR');
    if (state.fault === 'hang') return;
    if (state.fault === 'fail') return refuse(500, 'INTERNAL_ERROR');
    if (state.fault === 'throttle') return refuse(429, 'TOO_MANY_REQUESTS_PER_SECOND');
    if (state.fault === 'malformed')
      return sendJson(response, 200, { businesses: 'many', rating: 'good' });

    if (url.pathname === '/v3/businesses/matches') {
      const invented = inventBusiness(url.searchParams, url.origin);
      known.set(invented.match.id, invented);
      return sendJson(response, 200, { businesses: [{ ...invented.match, ...state.overrides }] });
    }
    if (!business) return refuse(404, 'BUSINESS_NOT_FOUND');
    sendJson(response, 200, { ...business.match, ...business.details, ...state.overrides });
  });

  const env = { PLACES_URL: `${server.url}/v3`, PLACES_KEY: KEY, PLACES_NAME: 'Sample Reviews' };
  return Object.assign(state, server, { env });
}

import { hash } from 'node:crypto';
import { setForReading } from '@placard/messages';
import escapeHtml from 'escape-html';
import { createDice } from '../support/dice';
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

/** A business made up to fit what was asked for. The same question gives the same one. */
function inventBusiness(query: URLSearchParams, origin: string) {
  const id = hash('sha1', `${query.get('name')}|${query.get('address1')}`, 'base64url').slice(
    0,
    22,
  );
  const dice = createDice(id);
  const shifts = dice.pick(DAYS);
  const days = dice.chance(0.2) ? [1, 2, 3, 4, 5, 6] : [0, 1, 2, 3, 4, 5, 6];
  const match = {
    id,
    name: setForReading(query.get('name') ?? ''),
    location: { address1: query.get('address1'), zip_code: query.get('postal_code') },
    coordinates: {
      latitude: Number(query.get('latitude')),
      longitude: Number(query.get('longitude')),
    },
  };
  const details = {
    is_closed: false,
    url: `${origin}/page/${id}`,
    rating: dice.between(25, 49) / 10,
    review_count: dice.between(3, 2400),
    price: dice.pick(['$', '$$', '$$', '$$$', undefined]),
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
    fault: null as 'fail' | 'hang' | 'malformed' | 'throttle' | null,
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

import { type Listing } from '@placard/domain';
import { formatStreetAddress } from '@placard/messages';
import { splitJointName } from '@placard/domain/places';
import { getFirstHouseNumber, isDialablePhone } from '@placard/domain/text';
import type { TSchema } from 'typebox';
import { Check } from 'typebox/schema';
import type { Settings } from '../settings/settings.schema';
import { BusinessSchema, MatchesSchema, readBusiness } from './ratings.wire';
import { TRANSLATORS } from '../support/translators';

export class ProviderError extends Error {
  /** Set when a quota or rate limit requires a pause. */
  backOffSeconds?: number;
}

const DEFAULT_BACK_OFF_SECONDS = 60;

function getBackOffSeconds(headers: Headers, code: string | undefined): number {
  const untilReset = (Date.parse(headers.get('ratelimit-resettime') ?? '') - Date.now()) / 1000;
  const asked = code === 'ACCESS_LIMIT_REACHED' ? untilReset : Number(headers.get('retry-after'));
  return asked > 0 ? Math.min(Math.ceil(asked), 86_400) : DEFAULT_BACK_OFF_SECONDS;
}

/** The provider takes 64 characters from a short alphabet. */
const sanitizeText = (text: string, disallowed: RegExp) =>
  text
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .replace(/’/g, "'")
    .replace(disallowed, ' ')
    .trim()
    .slice(0, 64);

function buildMatchQuery(restaurant: Listing): URLSearchParams {
  const { borough, zip, phone, lat, lng } = restaurant;
  // The provider advises against sending a joint name whole.
  const [name = ''] = splitJointName(restaurant.name ?? '');
  const building = getFirstHouseNumber(restaurant).toUpperCase();
  const address = formatStreetAddress(TRANSLATORS.en, { ...restaurant, building }).replace('-', '');
  return new URLSearchParams({
    name: sanitizeText(name, /[^a-z\d!$%&+,.:?']+/gi),
    address1: sanitizeText(address, /[^a-z\d'/#&,.:]+/gi),
    city: !borough || borough === 'Manhattan' ? 'New York' : borough,
    state: 'NY',
    country: 'US',
    limit: '5',
    ...(zip && { postal_code: zip }),
    ...(phone && isDialablePhone(phone) && { phone: `+1${phone}` }),
    ...(lat && { latitude: String(lat), longitude: String(lng) }),
  });
}

/** The ratings upstream that the operator names. It speaks the wire format of Yelp Places. */
export function createRatingsClient({ url, key }: Settings['places']) {
  if (!url) return null;

  /** Null when the provider has no such business. */
  const get = async <T extends TSchema>(path: string, schema: T, signal: AbortSignal) => {
    let response: Response;
    let body: unknown;
    try {
      const headers = { Authorization: `Bearer ${key}` };
      response = await fetch(url.replace(/\/$/, '') + path, {
        headers,
        signal,
        redirect: 'manual',
      });
      body = await (response.ok ? response.json() : response.json().catch(() => null));
    } catch (cause) {
      throw new ProviderError('The ratings provider did not answer', { cause });
    }
    if (response.ok && Check(schema, body)) return body;

    const code = (body as { error?: { code?: string } } | null)?.error?.code;
    if (/^(BUSINESS_|NOT_FOUND)/.test(String(code))) return null;
    const failure = new ProviderError(
      `The ratings provider's answer (${response.status}) is not usable`,
    );
    if (response.status === 429) failure.backOffSeconds = getBackOffSeconds(response.headers, code);
    throw failure;
  };

  return {
    async findCandidates(restaurant: Listing, signal: AbortSignal) {
      const query = buildMatchQuery(restaurant);
      // The provider refuses an empty name, which is what remains of one in another script.
      if (!query.get('name')) return [];
      const reply = await get(`/businesses/matches?${query.toString()}`, MatchesSchema, signal);
      if (!reply)
        throw new ProviderError('The ratings provider has no matching service at PLACES_URL');
      return reply.businesses.map(readBusiness);
    },

    async getBusiness(id: string, signal: AbortSignal) {
      const business = await get(`/businesses/${encodeURIComponent(id)}`, BusinessSchema, signal);
      return business && readBusiness(business);
    },
  };
}

export type RatingsClient = NonNullable<ReturnType<typeof createRatingsClient>>;

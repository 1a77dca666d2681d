import { type Listing } from '@placard/domain';
import { streetAddress } from '@placard/messages';
import { tradingName } from '@placard/domain/text';
import type { TSchema } from 'typebox';
import { Check } from 'typebox/schema';
import type { Settings } from '../settings/settings.schema';
import { BusinessSchema, MatchesSchema, readBusiness } from './ratings.wire';

export class ProviderFailure extends Error {
  /** Set when the provider asked us to slow down. */
  backOffSeconds?: number;
}

const DEFAULT_BACK_OFF_SECONDS = 60;

function backOffSeconds(headers: Headers, code: string | undefined): number {
  const untilReset = (Date.parse(headers.get('ratelimit-resettime') ?? '') - Date.now()) / 1000;
  const asked = code === 'ACCESS_LIMIT_REACHED' ? untilReset : Number(headers.get('retry-after'));
  return asked > 0 ? Math.min(Math.ceil(asked), 86_400) : DEFAULT_BACK_OFF_SECONDS;
}

/** The provider takes 64 characters from a short alphabet. */
const plain = (text: string, unwanted: RegExp) =>
  text
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .replace(/’/g, "'")
    .replace(unwanted, ' ')
    .trim()
    .slice(0, 64);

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
      throw new ProviderFailure('The ratings provider did not answer', { cause });
    }
    if (response.ok && Check(schema, body)) return body;

    const code = (body as { error?: { code?: string } } | null)?.error?.code;
    if (/^(BUSINESS_|NOT_FOUND)/.test(String(code))) return null;
    const failure = new ProviderFailure(
      `The ratings provider's answer (${response.status}) is not usable`,
    );
    if (response.status === 429) failure.backOffSeconds = backOffSeconds(response.headers, code);
    throw failure;
  };

  return {
    async findCandidates(place: Listing, signal: AbortSignal) {
      const query = new URLSearchParams({
        name: plain(tradingName(place.name ?? ''), /[^a-z\d!$%&+,.:?']+/gi),
        address1: plain(streetAddress(place).replace('-', ''), /[^a-z\d'/#&,.:]+/gi),
        city: !place.borough || place.borough === 'Manhattan' ? 'New York' : place.borough,
        state: 'NY',
        country: 'US',
        limit: '5',
        ...(place.zip && { postal_code: place.zip }),
        ...(place.lat && { latitude: String(place.lat), longitude: String(place.lng) }),
      });
      const reply = await get(`/businesses/matches?${query.toString()}`, MatchesSchema, signal);
      if (!reply)
        throw new ProviderFailure('The ratings provider has no matching service at PLACES_URL');
      return reply.businesses.map(readBusiness);
    },

    async getBusiness(id: string, signal: AbortSignal) {
      const business = await get(`/businesses/${encodeURIComponent(id)}`, BusinessSchema, signal);
      return business && readBusiness(business);
    },
  };
}

export type RatingsClient = NonNullable<ReturnType<typeof createRatingsClient>>;

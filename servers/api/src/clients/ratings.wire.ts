import { type Hours, isWebAddress, positionOf, type Shift } from '@placard/domain';
import { type Candidate, DAY_MINUTES } from '@placard/domain/places';
import Type, { type Static, type TSchema } from 'typebox';

// The parts of the Yelp Places wire format that we read.

const Maybe = <T extends TSchema>(schema: T) => Type.Optional(Type.Union([schema, Type.Null()]));
const Text = Type.String({ maxLength: 2000, pattern: '^[^\\u0000\\ud800-\\udfff]*$' });
const Time = Type.String({ pattern: '^([01]\\d|2[0-4])[0-5]\\d$' });

const Schedules = Type.Array(
  Type.Object({
    hours_type: Maybe(Text),
    open: Type.Array(
      Type.Object({ day: Type.Integer({ minimum: 0, maximum: 6 }), start: Time, end: Time }),
    ),
  }),
);

export const BusinessSchema = Type.Object({
  id: Text,
  name: Text,
  phone: Maybe(Text),
  location: Maybe(Type.Object({ address1: Maybe(Text), zip_code: Maybe(Text) })),
  coordinates: Maybe(
    Type.Object({ latitude: Maybe(Type.Number()), longitude: Maybe(Type.Number()) }),
  ),
  is_closed: Maybe(Type.Boolean()),
  url: Maybe(Text),
  rating: Maybe(Type.Number({ minimum: 0, maximum: 5 })),
  review_count: Maybe(Type.Integer({ minimum: 0 })),
  price: Maybe(Type.String({ maxLength: 4 })),
  hours: Maybe(Schedules),
  business_hours: Maybe(Schedules),
  special_hours: Maybe(
    Type.Array(
      Type.Object({
        date: Text,
        start: Maybe(Time),
        end: Maybe(Time),
        is_closed: Maybe(Type.Boolean()),
      }),
    ),
  ),
  attributes: Maybe(
    Type.Object({ business_url: Maybe(Text), business_temp_closed: Type.Optional(Type.Unknown()) }),
  ),
});

export const MatchesSchema = Type.Object({ businesses: Type.Array(BusinessSchema) });

type Business = Static<typeof BusinessSchema>;

const minutesOf = (time: string) => Number(time.slice(0, 2)) * 60 + Number(time.slice(2));

/** The provider's own overnight flag is unreliable; an end that is not later is the next day's. */
function toShift(from: string, to: string): Shift {
  const [start, end] = [minutesOf(from), minutesOf(to)];
  return { start, end: end > start ? end : end + DAY_MINUTES };
}

function toHours(business: Business): Hours | null {
  const schedules = business.hours ?? business.business_hours;
  const regular = schedules?.find(
    ({ hours_type }) => (hours_type ?? 'REGULAR') === 'REGULAR',
  )?.open;
  if (!regular?.length) return null;
  const special = business.special_hours ?? [];
  return {
    week: Array.from({ length: 7 }, (_, weekday) =>
      regular.filter(({ day }) => day === weekday).map(({ start, end }) => toShift(start, end)),
    ),
    special: [...new Set(special.map(({ date }) => date))].map(date => ({
      date,
      shifts: special.flatMap(day =>
        day.date === date && !day.is_closed && day.start && day.end
          ? [toShift(day.start, day.end)]
          : [],
      ),
    })),
  };
}

const link = (url?: string | null) => (url && isWebAddress(url) ? url : null);

export function readBusiness(business: Business) {
  const { location, coordinates } = business;
  const candidate: Candidate = {
    name: business.name,
    address: location?.address1 ?? '',
    zip: location?.zip_code ?? null,
    phone: /^\+1(\d{10})$/.exec(business.phone ?? '')?.[1] ?? null,
    position: positionOf({
      lat: coordinates?.latitude ?? null,
      lng: coordinates?.longitude ?? null,
    }),
  };
  const temporarilyClosed = !!business.attributes?.business_temp_closed;
  const content = {
    rating: business.rating || null,
    reviewCount: business.review_count ?? null,
    priceLevel: business.price?.length || null,
    temporarilyClosed,
    hours: temporarilyClosed ? null : toHours(business),
    website: link(business.attributes?.business_url),
    url: link(business.url),
  };
  return { id: business.id, isPermanentlyClosed: !!business.is_closed, candidate, content };
}

export type ListedBusiness = ReturnType<typeof readBusiness>;

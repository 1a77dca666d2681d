import type { Meta } from '@placard/domain';
import { publicUrlOf } from '../settings/settings.loader';
import type { Context } from './context';

export const CITY_ORIGIN: Context['origin'] = {
  source: 'NYC Department of Health and Mental Hygiene, through NYC Open Data',
  notice: null,
};

export function getMeta({ catalog, origin, settings, mailer, apple }: Context): Meta {
  const { lastRefreshedAt, recordDate, listed } = catalog.snapshot;
  return {
    lastRefreshedAt,
    recordDate,
    restaurantCount: listed.length,
    ...origin,
    publicUrl: publicUrlOf(settings),
    features: { mail: mailer !== null, apple: apple?.setup ?? null },
  };
}

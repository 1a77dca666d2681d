import type { Meta } from '@placard/domain';
import { CATALOG_FORMAT } from '@placard/domain/catalog';
import { getPublicUrl } from '../settings/settings.loader';
import type { Context } from './context';

export const CITY_ORIGIN: Context['origin'] = {
  source: 'NYC Department of Health and Mental Hygiene, through NYC Open Data',
  notice: null,
};

export function getMeta({ catalog, origin, settings, mailer, apple }: Context): Meta {
  const { header, restaurantCount } = catalog.snapshot;
  return {
    lastRefreshedAt: header.lastRefreshedAt,
    recordDate: header.recordDate,
    restaurantCount,
    catalogFormat: CATALOG_FORMAT,
    catalogVersion: header.version || null,
    ...origin,
    publicUrl: getPublicUrl(settings),
    features: { mail: mailer !== null, apple: apple?.setup ?? null },
  };
}

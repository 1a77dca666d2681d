export { useTranslate } from './contexts';
export { PlacardApp } from './PlacardApp';
export { buildDirectionsUrl, buildLegacyAppleMapsUrl, waitAtMost } from './services';
export type * from './types';

export { PlacardApp } from './PlacardApp';
export { buildDirectionsUrl } from './services';
export type * from './types';

export * from './area.constants';
export type * from './gazetteer.types';
export * from './landmark.constants';
export * from './neighborhood.rules';

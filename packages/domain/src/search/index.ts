export * from './search.index';

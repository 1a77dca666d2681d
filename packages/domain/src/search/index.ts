export { SEARCH_COLUMNS } from './search.columns';
export * from './search.engine';

export { SEARCH_COLUMNS } from './search.columns';
export * from './search.engine';
export type { SearchMatch } from './search.types';
export { createRowFilter, getFilterKey } from './row.filter';
export { getRowDistance } from './lookup/position.grid';
export { listFoodWords } from './lookup/food.words';

export * from './capitals.words';
export * from './count.words';
export * from './date.words';
export * from './restaurant.words';
export * from './standing.words';
export * from './change.words';
export * from './quantity.format';

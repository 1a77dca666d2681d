export * from './fold.text';
export * from './numbers.text';
export * from './street.text';
export * from './synonyms.text';

export * from './fold.text';
export * from './house-number.text';
export * from './name.text';
export * from './numbers.text';
export * from './phone.text';
export * from './street.text';
export * from './synonyms.text';

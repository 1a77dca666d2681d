export * from './directory.codec';

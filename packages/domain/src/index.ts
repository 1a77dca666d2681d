export * from './core';
export * from './records';
// Types only, so that TypeBox stays out of the app. The server imports `@placard/domain/schemas`.
export type * from './schemas';

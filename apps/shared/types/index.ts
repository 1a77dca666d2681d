export * from './device.types';
export * from './route.types';

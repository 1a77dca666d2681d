export * from './calendar.rules';
export * from './city.constants';
export * from './grade.rules';
export * from './position.rules';
export * from './slices.util';
export * from './input.rules';
export * from './pages.constants';

export * from './change.rules';
export * from './closure.rules';
export * from './event.rules';
export * from './standing.rules';
export * from './theme.rules';
export * from './visit.rules';

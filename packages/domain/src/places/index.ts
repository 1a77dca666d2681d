export * from './hours.rules';
export * from './match.rules';

export * from './hours.rules';
export * from './match.rules';
export { splitJointName } from './name.rules';

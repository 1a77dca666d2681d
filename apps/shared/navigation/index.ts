export * from './AppNavigation';

export * from './ServicesContext';
export * from './ThemeContext';

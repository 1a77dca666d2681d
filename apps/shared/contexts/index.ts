export * from './ServicesContext';
export * from './ThemeContext';
export * from './TodayContext';
export * from './useTranslate';

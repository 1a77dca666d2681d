import * as ICONS from './icons.constants';

export * from './faq.constants';
export * from './finding-icons.constants';
export * from './theme.constants';
export { ICONS };

import { useStore } from 'zustand';
import { useServices } from './ServicesContext';

/** The returned function changes with the language, so it belongs in dependency lists. */
export const useTranslate = () => useStore(useServices().language.store, ({ t }) => t);

export const useLanguage = () => useStore(useServices().language.store, ({ language }) => language);

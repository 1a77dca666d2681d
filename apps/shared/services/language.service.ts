import { type Language, LANGUAGES, selectLanguage } from '@placard/domain';
import { createTranslator, type Translate } from '@placard/messages';
import { createStore } from 'zustand';
import type { StateStorage } from 'zustand/middleware';
import type { Device } from '../types';
import { createPersistedStore } from './storage/persisted.store';

export const LANGUAGE_CHOICES = ['system', ...LANGUAGES] as const;
export type LanguageChoice = (typeof LANGUAGE_CHOICES)[number];

/** Owns the interface language. Nothing can be translated until `restoreLanguage` resolves. */
export function createLanguageService(storage: StateStorage, { locale }: Pick<Device, 'locale'>) {
  const choiceStore = createPersistedStore<{ choice: LanguageChoice }>(storage, {
    name: 'language',
    initialState: { choice: 'system' },
    isValid: ({ choice }) => LANGUAGE_CHOICES.includes(choice),
  });
  const store = createStore<{ language: Language; t: Translate }>(() => ({
    language: 'en',
    t: createTranslator('en', {}),
  }));
  let requestCount = 0;

  const resolveChoice = (choice: LanguageChoice) =>
    choice === 'system' ? selectLanguage(locale.getLanguageTags()) : choice;

  /** Rejects, changing nothing, if the messages cannot be loaded. The latest call wins. */
  async function chooseLanguage(choice: LanguageChoice): Promise<void> {
    const requestNumber = ++requestCount;
    const language = resolveChoice(choice);
    const messages = await locale.loadMessages(language);
    if (requestNumber !== requestCount) return;
    if (choice !== choiceStore.getState().choice) choiceStore.setState({ choice });
    store.setState({ language, t: createTranslator(language, messages) });
    locale.applyLanguage?.(language);
  }

  return {
    store,
    choiceStore,
    chooseLanguage,

    restoreLanguage: async () => {
      await choiceStore.persist.rehydrate();
      await chooseLanguage(choiceStore.getState().choice);
    },

    /** Android keeps the app's process when the device's language changes. */
    followDevice: async () => {
      const { choice } = choiceStore.getState();
      if (resolveChoice(choice) !== store.getState().language) await chooseLanguage(choice);
    },
  };
}

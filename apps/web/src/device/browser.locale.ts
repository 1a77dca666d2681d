import type { Language } from '@placard/domain';
import { LOCALES } from '@placard/messages';
import type { DeviceLocale } from '@placard/shared';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';

const IMPORTERS: Record<Language, () => Promise<{ default: object }>> = {
  en: () => import('@placard/messages/locales/en'),
  es: () => import('@placard/messages/locales/es'),
  zh: () => import('@placard/messages/locales/zh'),
};

const database = createAsyncStorage('placard-messages');

/** The service worker fetches no language in advance, so each one that was used is stored here. */
async function loadMessages(language: Language): Promise<object> {
  try {
    const { default: messages } = await IMPORTERS[language]();
    database.setItem(language, JSON.stringify(messages)).catch(() => undefined);
    return messages;
  } catch (error) {
    const json = await database.getItem(language);
    if (json === null) throw error;
    return JSON.parse(json) as object;
  }
}

export const browserLocale: DeviceLocale = {
  getLanguageTags: () => navigator.languages,
  loadMessages,
  applyLanguage(language) {
    document.documentElement.lang = LOCALES[language];
  },
};

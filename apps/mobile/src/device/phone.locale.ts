// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import en from '@placard/messages/locales/en';
import es from '@placard/messages/locales/es';
import zh from '@placard/messages/locales/zh';
import type { DeviceLocale } from '@placard/shared';
import { getLocales } from 'react-native-localize';

const MESSAGES = { en, es, zh };

export const phoneLocale: DeviceLocale = {
  getLanguageTags: () => getLocales().map(({ languageTag }) => languageTag),
  loadMessages: async language => MESSAGES[language],
};

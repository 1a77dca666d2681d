import { type Language, mapValues } from '@placard/domain';
import { createTranslator } from '@placard/messages';
import en from '@placard/messages/locales/en';
import es from '@placard/messages/locales/es';
import zh from '@placard/messages/locales/zh';

const MESSAGES: Record<Language, object> = { en, es, zh };

export const TRANSLATORS = mapValues(MESSAGES, (messages, language) =>
  createTranslator(language, messages),
);

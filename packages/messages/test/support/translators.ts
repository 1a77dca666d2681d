import { mapValues } from '@placard/domain';
import { createTranslator } from '../../src';
import en from '../../src/locales/en';
import es from '../../src/locales/es';
import zh from '../../src/locales/zh';

export const MESSAGES = { en, es, zh };
export const TRANSLATORS = mapValues(MESSAGES, (messages, language) =>
  createTranslator(language, messages),
);
export const t = TRANSLATORS.en;

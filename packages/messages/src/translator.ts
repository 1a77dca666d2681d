import { FEEDBACK_LENGTH, type Language, MAX_FAVORITES, PASSWORD_LENGTH } from '@placard/domain';
import { createInstance, type TFunction } from 'i18next';
import type english from './locales/en';

/** Every language has the keys of this one. */
export type Messages = typeof english;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Messages };
  }
}

export type Translate = TFunction;

/** The id of a sentence that explains a failure. */
export type ErrorReason = Exclude<keyof Messages['errors'], `${string}_${string}`> | 'rateLimited';

/** New York's Spanish writes numbers as English does. */
export const LOCALES: Record<Language, string> = { en: 'en-US', es: 'es-US', zh: 'zh-Hans' };

/** Each language's name for itself. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  es: 'Español',
  zh: '简体中文',
};

/** Any message can quote these. */
const LIMITS = {
  maxFavorites: MAX_FAVORITES,
  minPasswordLength: PASSWORD_LENGTH.minCharacters,
  maxPasswordBytes: PASSWORD_LENGTH.maxBytes,
  minFeedbackLength: FEEDBACK_LENGTH.min,
  maxFeedbackLength: FEEDBACK_LENGTH.max,
};

/** Of `Intl`, translating needs only `PluralRules`, which the phone's entry point polyfills for Hermes. */
export function createTranslator(language: Language, messages: object): Translate {
  const locale = LOCALES[language];
  const instance = createInstance();
  void instance.init({
    lng: locale,
    fallbackLng: false,
    resources: { [locale]: { translation: messages } },
    initAsync: false,
    nsSeparator: false,
    // React and the mail layout escape text themselves.
    interpolation: { escapeValue: false, defaultVariables: LIMITS },
  });
  const formatter = instance.services.formatter!;
  formatter.add('lowercase', (text: string) => text.toLowerCase());
  // All three locales group digits with commas.
  formatter.add('number', (count: number) => String(count).replace(/\B(?=(\d{3})+$)/g, ','));
  return instance.t;
}

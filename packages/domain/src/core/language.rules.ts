export const LANGUAGES = ['en', 'es', 'zh'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Returns the first of the BCP 47 `tags` that the app speaks, or else English. */
export function selectLanguage(tags: readonly string[]): Language {
  const codes = tags.map(tag => tag.toLowerCase().split(/[-_]/)[0]);
  return codes.flatMap(code => LANGUAGES.filter(language => language === code))[0] ?? 'en';
}

import { foldWords, hasChinese, translateChinese } from '@placard/domain/text';
import type { Option } from './option.types';

/** Ignores spaces and punctuation, so that "bedstuy" equals "Bed-Stuy". */
const toSearchKey = (text: string) => foldWords(text).join('');

const listNames = ({ label, aliases = [] }: Option<unknown>) => [label, ...aliases];

function hasWordPrefix(name: string, key: string): boolean {
  const words = foldWords(name);
  return words.some((_, index) => words.slice(index).join('').startsWith(key));
}

/** Returns the options whose label or alias matches `query` from a word on, exact matches first. */
export function searchOptions<Value>(options: Option<Value>[], query: string): Option<Value>[] {
  const text = query.trim();
  if (text === '') return options;
  const key = toSearchKey(translateChinese(text));
  const isExact = (option: Option<Value>) =>
    key !== '' &&
    listNames(option)
      .map(toSearchKey)
      .some(name => name === key || `${name}s` === key);
  const isMatch = (option: Option<Value>) =>
    (hasChinese(text) && option.label.includes(text)) ||
    isExact(option) ||
    (key !== '' && listNames(option).some(name => hasWordPrefix(name, key)));
  const matches = options.filter(option => option.value !== undefined && isMatch(option));
  return [...matches.filter(isExact), ...matches.filter(option => !isExact(option))];
}

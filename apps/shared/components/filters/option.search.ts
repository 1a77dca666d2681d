import { foldWords } from '@placard/domain/text';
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
  const key = toSearchKey(query);
  if (key === '') return options;
  const isExact = (option: Option<Value>) =>
    listNames(option).some(name => toSearchKey(name) === key);
  const matches = options.filter(
    option =>
      option.value !== undefined && listNames(option).some(name => hasWordPrefix(name, key)),
  );
  return [...matches.filter(isExact), ...matches.filter(option => !isExact(option))];
}

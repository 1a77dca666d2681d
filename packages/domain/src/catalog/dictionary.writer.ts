import { mapValues, memoize } from '../core';

/** For each dictionary name, its distinct JSON values. */
export type Dictionaries = Record<string, unknown[]>;

/** Extends a copy of `previous`, so cells that were encoded with `previous` stay valid. */
export function createDictionaryWriter(previous: Dictionaries = {}) {
  const dictionaries = mapValues(previous, values => values.slice());
  const getIndexesByJson = memoize(
    (name: string) =>
      new Map((dictionaries[name] ??= []).map((value, index) => [JSON.stringify(value), index])),
  );

  /** Appends `value` to the dictionary `name` if it is new. */
  function getIndex(name: string, value: unknown): number {
    const indexesByJson = getIndexesByJson(name);
    const json = JSON.stringify(value);
    let index = indexesByJson.get(json);
    if (index === undefined) {
      index = dictionaries[name]!.push(value) - 1;
      indexesByJson.set(json, index);
    }
    return index;
  }

  return { dictionaries, getIndex };
}

export type DictionaryWriter = ReturnType<typeof createDictionaryWriter>;

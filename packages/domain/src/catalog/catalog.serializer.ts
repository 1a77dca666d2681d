import { appendToGroup, mapValues } from '../core';
import { rebuildIndex } from './catalog.builder';
import type { CatalogData } from './catalog.data';
import { INDEX_COLUMNS, INDEX_FORMAT } from './index.columns';

/** The target length of a chunk in characters. Hermes parses that much JSON within a frame or two. */
const CHUNK_LENGTH = 200_000;
const NUMBERS_PER_CHUNK = 40_000;

type Section = string[] | Int32Array | Float64Array;

type Preamble = Pick<CatalogData, 'header' | 'descriptions' | 'dictionaries'> & {
  indexFormat: number;
};

function listSections(data: CatalogData): [name: string, section: Section][] {
  const { encodedEntries, terms, numbers, ...fields } = data;
  const preamble: Preamble = { ...fields, indexFormat: INDEX_FORMAT };
  return [
    ['preamble', [JSON.stringify(preamble)]],
    ['entries', encodedEntries],
    ...Object.entries(numbers).map(([name, values]): [string, Section] => [
      `${name}.numbers`,
      values,
    ]),
    ...Object.entries(terms).flatMap(([name, column]): [string, Section][] => [
      [`${name}.terms`, column.terms],
      [`${name}.termIds`, column.termIds],
      [`${name}.rowStarts`, column.rowStarts],
    ]),
  ];
}

function findChunkEnd(section: Section, start: number): number {
  if (!Array.isArray(section)) return start + NUMBERS_PER_CHUNK;
  let end = start;
  for (let length = 0; end < section.length && length < CHUNK_LENGTH; end++) {
    length += section[end]!.length;
  }
  return end;
}

/** Yields `data`, including its index, as JSON chunks. Each chunk is computed on demand. */
export function* serializeCatalog(data: CatalogData): Generator<string> {
  for (const [name, section] of listSections(data)) {
    for (let start = 0; start < section.length;) {
      const end = findChunkEnd(section, start);
      yield JSON.stringify([name, Array.from<string | number>(section.slice(start, end))]);
      start = end;
    }
  }
}

/** Reads the chunks of `serializeCatalog`, and rebuilds an index of another INDEX_FORMAT. */
export async function deserializeCatalog(
  chunkCount: number,
  readChunk: (index: number) => Promise<string>,
): Promise<{ data: CatalogData; isIndexRebuilt: boolean }> {
  const slicesByName = new Map<string, unknown[][]>();
  for (let index = 0; index < chunkCount; index++) {
    const [name, values] = JSON.parse(await readChunk(index)) as [string, unknown[]];
    appendToGroup(slicesByName, name, values);
  }
  const getSection = <Value>(name: string) =>
    ([] as unknown[]).concat(...(slicesByName.get(name) ?? [])) as Value[];

  const { indexFormat, ...preamble } = JSON.parse(getSection('preamble').join('')) as Preamble;
  const fields = { ...preamble, encodedEntries: getSection<string>('entries') };
  if (indexFormat !== INDEX_FORMAT)
    return { data: await rebuildIndex(fields), isIndexRebuilt: true };

  const terms = mapValues(INDEX_COLUMNS.terms, (_, name) => ({
    terms: getSection<string>(`${name}.terms`),
    termIds: new Int32Array(getSection<number>(`${name}.termIds`)),
    rowStarts: new Int32Array(getSection<number>(`${name}.rowStarts`)),
  }));
  const numbers = mapValues(
    INDEX_COLUMNS.numbers,
    (_, name) => new Float64Array(getSection<number>(`${name}.numbers`)),
  );
  return { data: { ...fields, terms, numbers }, isIndexRebuilt: false };
}

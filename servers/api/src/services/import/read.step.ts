import { Readable } from 'node:stream';
import Papa from 'papaparse';
import type { Bytes } from '../../clients/city.source';
import { findHeader, type Header } from './header.step';

const HEADER_SEARCH_LENGTH = 16 * 1024;
const MAX_ROW_LENGTH = 1024 * 1024;
const MAX_FILE_LENGTH = 4 * 1024 ** 3;
const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');

export type RowHandler = (cells: string[], line: number) => void;

async function* decode(bytes: Bytes): AsyncGenerator<string, void> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  try {
    for await (const chunk of bytes) {
      if (ZIP_SIGNATURE.equals(chunk.subarray(0, ZIP_SIGNATURE.length))) {
        throw new Error('The file is a ZIP archive or a workbook. Unzip it, or save it as CSV.');
      }
      yield decoder.decode(chunk, { stream: true });
    }
  } catch (error) {
    const isEncoding =
      (error as NodeJS.ErrnoException).code === 'ERR_ENCODING_INVALID_ENCODED_DATA';
    throw isEncoding ? new Error('The file is not UTF-8 text. Save it as "CSV UTF-8".') : error;
  }
}

const isBlank = (cell: string) => cell.trim() === '';

/** Streams one CSV document's rows to the handler that `open` makes for its header. */
export async function readRows(bytes: Bytes, open: (header: Header) => RowHandler): Promise<void> {
  const text = decode(bytes);
  try {
    let start = '';
    while (start.length < HEADER_SEARCH_LENGTH) {
      const next = await text.next();
      if (next.done) break;
      start += next.value;
    }
    const header = findHeader(start);
    await parseBody(header, text, open(header));
  } finally {
    await text.return();
  }
}

async function parseBody(header: Header, text: AsyncIterable<string>, onRow: RowHandler) {
  let { line } = header;
  let length = 0;
  let lastWasShort = false;

  async function* body() {
    length += header.rest.length;
    yield header.rest;
    for await (const chunk of text) {
      length += chunk.length;
      if (length > MAX_FILE_LENGTH) throw new Error('The file is over the limit of 4 GB.');
      yield chunk;
    }
  }

  function takeRows({ data, errors, meta }: Papa.ParseResult<string[]>) {
    for (const { code, row = 0 } of errors) {
      // After a stray quote there is no telling how many rows were taken for one cell.
      if (code === 'MissingQuotes' || data[row]?.some(cell => cell.includes(header.newline))) {
        throw new Error(
          `Line ${line + row + 1} has an unclosed quote: the file is cut or damaged.`,
        );
      }
    }
    for (const cells of data) {
      line++;
      lastWasShort = false;
      if (cells.every(isBlank)) continue;
      lastWasShort = cells.length < header.width;
      onRow(cells, line);
    }
    if (length - meta.cursor > MAX_ROW_LENGTH && data.length === 0) {
      throw new Error(`Line ${line + 1} is over the limit of 1 MB, or has an unclosed quote.`);
    }
  }

  const stream = Readable.from(body(), { highWaterMark: 1 });
  await new Promise((complete, error) => {
    const { delimiter, newline } = header;
    Papa.parse<string[]>(stream, { delimiter, newline, chunk: takeRows, complete, error });
  }).finally(() => stream.destroy());
  if (lastWasShort) throw new Error(`The file is cut in the middle of line ${line}.`);
}

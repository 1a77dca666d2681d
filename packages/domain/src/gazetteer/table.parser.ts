import type { Borough, Position } from '../core/city.constants';
import type { Landmark } from './gazetteer.types';

/** One line of a borough's table. A row without centers only groups its descendants. */
export interface AreaRow {
  name: string;
  aliases: string[];
  borough: Borough;
  ntas: string[];
  centers: Position[];
  /** The rows nested under it, at any depth. */
  descendants: AreaRow[];
}

const INDENT_WIDTH = 2;
const ANY_BUILDING = '*';

const splitLines = (table: string) => table.trim().split('\n');

const splitList = (cell = '') => (cell ? cell.split(',') : []);

function parsePosition(text: string): Position {
  const [lat, lng] = text.split(' ');
  return { lat: Number(lat), lng: Number(lng) };
}

function parseAddress(text: string): Landmark['addresses'][number] {
  const [building = '', ...streetWords] = text.split(' ');
  return { building: building === ANY_BUILDING ? null : building, street: streetWords.join(' ') };
}

export function parseAreaTable(table: string, borough: Borough): AreaRow[] {
  const ancestors: AreaRow[] = [];
  return splitLines(table).map(line => {
    const [name = '', aliases, ntas, centers] = line.trim().split('|');
    const row: AreaRow = {
      name,
      aliases: splitList(aliases),
      borough,
      ntas: splitList(ntas),
      centers: splitList(centers).map(parsePosition),
      descendants: [],
    };
    const depth = line.indexOf(name) / INDENT_WIDTH;
    ancestors.splice(depth);
    for (const ancestor of ancestors) ancestor.descendants.push(row);
    ancestors.push(row);
    return row;
  });
}

export function parseLandmarkTable(table: string, borough: Borough): Landmark[] {
  return splitLines(table).map(line => {
    const [name = '', aliases, position = '', addresses, zips] = line.split('|');
    return {
      name,
      aliases: splitList(aliases),
      borough,
      position: parsePosition(position),
      addresses: splitList(addresses).map(parseAddress),
      zips: splitList(zips),
    };
  });
}

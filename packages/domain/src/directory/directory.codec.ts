import { BOROUGHS, GRADES, inSlices, nextTurn, STATUSES } from '../core';
import type { Listing } from '../schemas';

export const DIRECTORY_FORMAT = 1;

/** Small enough to store as one value and to split within a frame, large enough to compress well. */
const BLOCK_ROWS = 1500;
const FIELD_COUNT = 19;
const DEGREE_STEPS = 1e5;

/** Neighbours follow one another, so a coordinate is written as the step from the last one. */
function coordinateColumn() {
  let last = 0;
  return {
    write(degrees: number | null) {
      if (degrees === null) return null;
      const step = Math.round(degrees * DEGREE_STEPS) - last;
      last += step;
      return step;
    },
    read: (step: string | null) => (step === null ? null : (last += Number(step)) / DEGREE_STEPS),
  };
}

async function encodeBlock(restaurants: readonly Listing[]): Promise<string> {
  const columns = Array.from({ length: FIELD_COUNT }, (): (string | number | null)[] => []);
  const [lat, lng] = [coordinateColumn(), coordinateColumn()];
  await inSlices(restaurants.length, row => {
    const place = restaurants[row]!;
    const values = [
      place.id,
      place.name,
      place.building,
      place.street,
      place.borough && BOROUGHS.indexOf(place.borough),
      place.zip,
      place.phone,
      place.cuisine,
      lat.write(place.lat),
      lng.write(place.lng),
      GRADES.indexOf(place.currentGrade),
      place.lastInspectionDate,
      place.gradeDate && place.gradeDate === place.lastInspectionDate ? '=' : place.gradeDate,
      place.latestScore,
      place.caution && place.caution.score,
      place.caution && (place.caution.date === place.lastInspectionDate ? '=' : place.caution.date),
      STATUSES.indexOf(place.status),
      place.closedDate,
      place.reopenedDate,
    ];
    values.forEach((value, field) => columns[field]!.push(value));
  });
  // The import collapses all white space, so no value holds a tab or a line break.
  return columns.map(column => column.join('\t')).join('\n');
}

async function decodeBlock(block: string, into: Listing[]): Promise<void> {
  const columns = block.split('\n').map(line => line.split('\t'));
  const rows = columns[0]!.length;
  if (columns.length !== FIELD_COUNT || columns.some(column => column.length !== rows)) {
    throw new Error('The directory is damaged.');
  }
  const [lat, lng] = [coordinateColumn(), coordinateColumn()];
  await nextTurn();
  await inSlices(rows, row => {
    const text = (field: number) => columns[field]![row] || null;
    const number = (field: number) => (text(field) === null ? null : Number(text(field)));
    const date = (field: number) => text(text(field) === '=' ? 11 : field);
    const [currentGrade, status] = [GRADES[number(10) ?? -1], STATUSES[number(16) ?? -1]];
    const [id, cautionScore, cautionDate] = [text(0), number(14), date(15)];
    if (!id || !currentGrade || !status) throw new Error('The directory is damaged.');
    into.push({
      id,
      name: text(1),
      building: text(2),
      street: text(3),
      borough: BOROUGHS[number(4) ?? -1] ?? null,
      zip: text(5),
      phone: text(6),
      cuisine: text(7),
      lat: lat.read(text(8)),
      lng: lng.read(text(9)),
      currentGrade,
      lastInspectionDate: text(11),
      gradeDate: date(12),
      latestScore: number(13),
      caution:
        cautionScore !== null && cautionDate ? { score: cautionScore, date: cautionDate } : null,
      status,
      closedDate: text(17),
      reopenedDate: text(18),
      listed: true,
    });
  });
}

/** Writes restaurants column by column, which compresses to a fraction of what rows do. */
export async function encodeDirectory(restaurants: readonly Listing[]): Promise<string[]> {
  const blocks: string[] = [];
  for (let start = 0; start < restaurants.length; start += BLOCK_ROWS) {
    blocks.push(await encodeBlock(restaurants.slice(start, start + BLOCK_ROWS)));
  }
  return blocks;
}

export async function decodeDirectory(blocks: readonly string[]): Promise<Listing[]> {
  const restaurants: Listing[] = [];
  for (const block of blocks) await decodeBlock(block, restaurants);
  return restaurants;
}

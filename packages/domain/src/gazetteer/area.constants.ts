import { BRONX_TABLE } from './bronx.data';
import { BROOKLYN_TABLE } from './brooklyn.data';
import type { Area } from './gazetteer.types';
import { MANHATTAN_TABLE } from './manhattan.data';
import { QUEENS_TABLE } from './queens.data';
import { STATEN_ISLAND_TABLE } from './staten-island.data';
import { type AreaRow, parseAreaTable } from './table.parser';

const AREA_ROWS = [
  ...parseAreaTable(MANHATTAN_TABLE, 'Manhattan'),
  ...parseAreaTable(BROOKLYN_TABLE, 'Brooklyn'),
  ...parseAreaTable(QUEENS_TABLE, 'Queens'),
  ...parseAreaTable(BRONX_TABLE, 'Bronx'),
  ...parseAreaTable(STATEN_ISLAND_TABLE, 'Staten Island'),
];

const isNeighborhood = ({ centers }: AreaRow) => centers.length > 0;

/** The rows whose names a restaurant can have. */
export const NEIGHBORHOOD_ROWS = AREA_ROWS.filter(isNeighborhood);

/** Where a name is also another area's alias, the area with that name comes first. */
export const AREAS: Area[] = AREA_ROWS.map(row => {
  const members = [row, ...row.descendants].filter(isNeighborhood);
  return {
    name: row.name,
    aliases: row.aliases,
    borough: row.borough,
    neighborhoods: members.map(({ name }) => name),
    centers: members.flatMap(({ centers }) => centers),
  };
});

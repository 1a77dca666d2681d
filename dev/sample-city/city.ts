import { addDays, type CalendarDate, cityDate, type Clock, daysBetween } from '@placard/domain';
import { type InventedRestaurant, type PortalRow, toRows } from '../support/city.rows';
import { createDice } from '../support/dice';
import { CHELSEA_MARKET_ADDRESS, inventAddress } from './addresses';
import { simulateHistory } from './history';
import { inventName } from './names';

export const SAMPLE_ORIGIN = {
  source: "Sample data: invented restaurants and inspections, not the health department's",
  notice: 'Sample data: every restaurant here is invented.',
};

const FIRST_DAY = '2020-01-01';
const STOREFRONTS = 27_500;
/** This storefront has a poor score on day 0, the next one on day 1, and so on. */
const FIRST_POOR_SCORE_STOREFRONT = 15_000;
const FOOD_HALL_STALLS = 12;
/** The city publishes three years back from a restaurant's latest inspection. */
const PUBLISHED_DAYS = 3 * 365;

/** Who runs a storefront on a day. When a tenant leaves, it vanishes from the data with its history. */
function tenantOf(storefront: number, today: number) {
  const dice = createDice(`leases ${storefront}`);
  for (let tenant = 0, opened = 0; ; tenant++) {
    const left = opened + dice.between(200, 5600);
    if (left > today) return { tenant, opened };
    opened = left;
  }
}

/** The sample city as its health department would publish it on a day. */
export function inventCity(date: CalendarDate, storefronts = STOREFRONTS): InventedRestaurant[] {
  const today = daysBetween(FIRST_DAY, date);
  const dates = Array.from({ length: today + 1 }, (_, day) => addDays(FIRST_DAY, day));

  return Array.from({ length: storefronts }, (_, storefront) => {
    const { tenant, opened } = tenantOf(storefront, today);
    const camis = String(90_000_000 + tenant * 100_000 + storefront);
    const dice = createDice(camis);
    const name = inventName(dice);
    const stall = storefront % 1000 < FOOD_HALL_STALLS ? storefront % 1000 : 0;
    const poorScoreDay = storefront - FIRST_POOR_SCORE_STOREFRONT;
    // Storefront n is closed on day n, so that every day has a closure and a reopening to watch.
    const history = simulateHistory(dice, { opened, today, doomed: storefront, poorScoreDay });
    const oldest = Math.max(...history.map(({ day }) => day)) - PUBLISHED_DAYS;
    return {
      camis,
      ...name,
      ...inventAddress(createDice(`address ${storefront - stall}`)),
      ...(storefront < FOOD_HALL_STALLS && CHELSEA_MARKET_ADDRESS),
      visits: history
        .filter(({ day }) => day >= oldest)
        .map(visit => ({ date: dates[visit.day]!, ...visit })),
    };
  });
}

/** Gives the rows for the clock's day, inventing them once for each day. */
export function publishDaily(clock: Clock): () => PortalRow[] {
  let published = { date: '', rows: [] as PortalRow[] };
  return () => {
    const date = cityDate(clock());
    if (published.date !== date) published = { date, rows: toRows(inventCity(date), date) };
    return published.rows;
  };
}

import { PORTAL_COLUMNS, type PortalRow, toCsv } from '../support/city.rows';
import { sendHtml, sendJson, serve } from '../support/loopback';

/** What can go wrong with a request for rows. `change` republishes the data just after it. */
export type PortalFault =
  'none' | 202 | 429 | 500 | 'html' | 'stall' | 'trickle' | 'cut' | 'short' | 'change';

const DEFAULT_LIMIT = 1000;
const TRICKLE_INTERVAL_MS = 100;

/** The city's Socrata portal, as far as SODA 2.1 and this one data set go. */
export async function startPortal(publish: () => PortalRow[]) {
  const state = {
    /** Each request for rows takes the next of these. */
    faults: [] as PortalFault[],
    updatedAt: 1_700_000_000,
    metadataFault: null as 404 | 500 | 'hang' | null,
    appTokens: new Set<unknown>(),
  };

  const server = await serve(({ pathname, searchParams }, request, response) => {
    state.appTokens.add(request.headers['x-app-token']);
    const refuse = (status: number, code: string) =>
      sendJson(response, status, { code, error: true, message: code });
    if (pathname === '/api/views/43nn-pn8j.json') {
      if (state.metadataFault === 'hang') return;
      if (state.metadataFault) return refuse(state.metadataFault, 'unavailable');
      return sendJson(response, 200, { rowsUpdatedAt: state.updatedAt });
    }
    if (!/^\/resource\/43nn-pn8j\.(csv|json)$/.test(pathname)) return refuse(404, 'not_found');
    response.setHeader('last-modified', new Date(state.updatedAt * 1000).toUTCString());
    const all = publish();
    if (searchParams.get('$select') === 'count(*)')
      return sendJson(response, 200, [{ count: String(all.length) }]);

    const fault = state.faults.shift();
    if (typeof fault === 'number') return refuse(fault, 'try_again');
    if (fault === 'html') return sendHtml(response, 'Site Currently Unavailable', '');
    if (fault === 'change') state.updatedAt++;

    const offset = Number(searchParams.get('$offset'));
    const limit = Number(searchParams.get('$limit') ?? DEFAULT_LIMIT);
    // Without an order, each page is cut from the rows in another one.
    const ordered = searchParams.has('$order') || offset === 0 ? all : all.toReversed();
    const rows = ordered.slice(offset, offset + limit).slice(fault === 'short' ? 1 : 0);
    if (pathname.endsWith('.json')) {
      const filled = (row: PortalRow) =>
        PORTAL_COLUMNS.flatMap((name, at) => (row[at] ? [[name, row[at]] as const] : []));
      return sendJson(
        response,
        200,
        rows.map(row => Object.fromEntries(filled(row))),
      );
    }

    const csv = toCsv(rows);
    response.writeHead(200, { 'content-type': 'text/csv; charset=utf-8' });
    if (fault === 'trickle') {
      let sentCount = 0;
      const timer = setInterval(() => response.write(csv.charAt(sentCount++)), TRICKLE_INTERVAL_MS);
      return response.on('close', () => clearInterval(timer));
    }
    if (fault !== 'stall' && fault !== 'cut') return response.end(csv);
    response.write(csv.slice(0, csv.length / 2), () => fault === 'cut' && response.destroy());
  });
  return Object.assign(state, server, { env: { CITY_DATA_URL: server.url } });
}

import type { Clock } from '@placard/domain';
import type { Clients } from '../clients';
import type { Database } from '../db/database';
import type { Settings } from '../settings/settings.schema';
import type { Log } from '../support/log';
import type { CatalogService } from './catalog/catalog.service';

/** All that the server reaches outside itself. It is handed in, so nothing here is a singleton. */
export interface Context extends Clients {
  settings: Settings;
  db: Database;
  clock: Clock;
  log: Log;
  catalog: CatalogService;
  /** Who to credit for the data, and anything that users must be told about it. */
  origin: { source: string; notice: string | null };
}

import { RateLimiterPostgres } from 'rate-limiter-flexible';
import type { Database } from '../database';

/** A set of counters, shared by all replicas, each of which starts again after `seconds`. */
export function openCounters(db: Database, name: string, points: number, seconds: number) {
  return new RateLimiterPostgres({
    storeClient: db,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points,
    duration: seconds,
  });
}

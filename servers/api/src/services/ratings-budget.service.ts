import { DAY_MS } from '@placard/domain';
import { ProviderError } from '../clients/ratings.client';
import { openCounters } from '../db/repositories/counter.repository';
import { HttpError } from '../support/errors';
import { sha256 } from '../support/secrets';
import { TRANSLATORS } from '../support/translators';
import type { Context } from './context';

const HOUR_MS = 3_600_000;
const FAILURE_THRESHOLD = 3;
const MIN_PAUSE_SECONDS = 60;
const MAX_PAUSE_SECONDS = 1800;

export class ClientShareError extends HttpError {
  constructor(retryAfterSeconds: number) {
    super(429, 'RATE_LIMITED', TRANSLATORS.en('errors.ratingsUnavailable'), {
      reason: 'ratingsUnavailable',
      retryAfterSeconds,
    });
  }
}

/** Limits calls to the ratings provider across replicas. Its quota resets at midnight UTC. */
export function createRatingsBudget({ db, clock, settings }: Context) {
  const { dailyBudget, clientPercentPerHour, clientPercentPerDay } = settings.places;
  const counters = openCounters(db, 'ratings', dailyBudget, DAY_MS / 1000);
  // The hour comes first, so that a burst does not use up the day of everyone behind its address.
  const shareWindows = [
    { name: 'hour', durationMs: HOUR_MS, percent: clientPercentPerHour },
    { name: 'day', durationMs: DAY_MS, percent: clientPercentPerDay },
  ];

  return {
    isPaused: async () => (await counters.get('pause')) !== null,

    /** Reserves all the calls of one lookup, so that a share cannot end between them. */
    async consumeClientShare(clientKey: string, callCount: number) {
      const nowMs = clock().getTime();
      for (const { name, durationMs, percent } of shareWindows) {
        const key = `${name}:${Math.floor(nowMs / durationMs)}:${sha256(clientKey)}`;
        const { consumedPoints } = await counters.penalty(key, callCount);
        if (consumedPoints > Math.max(callCount, (dailyBudget * percent) / 100))
          throw new ClientShareError(Math.ceil((durationMs - (nowMs % durationMs)) / 1000));
      }
    },

    async consumeCall() {
      const { consumedPoints } = await counters.penalty(clock().toISOString().slice(0, 10));
      if (consumedPoints <= dailyBudget) return;
      const error = new ProviderError('PLACES_DAILY_BUDGET is spent');
      error.backOffSeconds = MIN_PAUSE_SECONDS;
      throw error;
    },

    recordSuccess: () => counters.delete('failures'),

    /**
     * Pauses after FAILURE_THRESHOLD consecutive failures, and twice as long after each further
     * one. A restaurant counts once a day, so that one unreadable listing cannot cause a pause.
     */
    async recordFailure(restaurantId: string, { backOffSeconds }: ProviderError) {
      if (backOffSeconds) {
        await counters.block('pause', backOffSeconds);
        return;
      }
      const isRepeat = (await counters.penalty(`failures:${restaurantId}`)).consumedPoints > 1;
      const failureCount = (await counters.penalty('failures', isRepeat ? 0 : 1)).consumedPoints;
      if (failureCount < FAILURE_THRESHOLD) return;
      const seconds = MIN_PAUSE_SECONDS * 2 ** (failureCount - FAILURE_THRESHOLD);
      await counters.block('pause', Math.min(seconds, MAX_PAUSE_SECONDS));
    },
  };
}

import { DAY_MS } from '@placard/domain';
import { openCounters } from '../../db/repositories/counter.repository';
import type { Settings } from '../../settings/settings.schema';
import { createRateLimitError } from '../../support/errors';
import { sha256 } from '../../support/secrets';
import type { Context } from '../context';

type Limit = keyof Settings['limits']['strict'];

const TRUST_SECONDS = (60 * DAY_MS) / 1000;

function openLimitCounters({ db, settings }: Context, limit: Limit) {
  const { count, minutes } = settings.limits.strict[limit];
  return openCounters(db, limit, count, minutes * 60);
}

/**
 * Counts one attempt against each limit in `keysByLimit`, or throws a 429 and counts none. Returns
 * a function that refunds the attempt.
 */
export async function consumeRateLimits(
  context: Context,
  keysByLimit: Partial<Record<Limit, string>>,
) {
  const refunds: (() => Promise<unknown>)[] = [];
  const refundAttempt = () => Promise.all(refunds.map(refund => refund()));
  for (const [limit, key] of Object.entries(keysByLimit)) {
    const counters = openLimitCounters(context, limit as Limit);
    const { consumedPoints, msBeforeNext } = await counters.penalty(sha256(key));
    refunds.push(() => counters.reward(sha256(key)));
    if (consumedPoints > counters.points) {
      await refundAttempt();
      throw createRateLimitError(msBeforeNext);
    }
  }
  return refundAttempt;
}

const openTrustCounters = ({ db }: Context) => openCounters(db, 'knownClient', 1, 0);

/**
 * Counts a login as failed until it is refunded, so that concurrent guesses are counted too. A client
 * that is trusted for the account is limited only by its own failures on that account.
 */
export async function consumeLoginAttempt(context: Context, client: string, email: string) {
  const pair = `${client} ${email}`;
  const isTrusted = (await openTrustCounters(context).get(sha256(pair))) !== null;
  const refundAttempt = await consumeRateLimits(context, {
    failedLoginsPerClientAndAccount: pair,
    ...(isTrusted ? {} : { failedLoginsPerClient: client, failedLoginsPerAccount: email }),
  });
  return { isTrusted, refundAttempt };
}

/** Records that `client` signed in to the account or reset its password, and clears its failures. */
export async function trustClient(context: Context, client: string, email: string) {
  const pair = sha256(`${client} ${email}`);
  await openTrustCounters(context).set(pair, 1, TRUST_SECONDS);
  await openLimitCounters(context, 'failedLoginsPerClientAndAccount').delete(pair);
}

import { DAY_MS } from '@placard/domain';
import { openCounters } from '../../db/repositories/counter.repository';
import type { Settings } from '../../settings/settings.schema';
import { tooMany } from '../../support/errors';
import { sha256 } from '../../support/secrets';
import type { Context } from '../context';

type Limit = keyof Settings['limits']['strict'];

/** Counts one try, or refuses it. Gives a function that takes the try back. */
export async function spendTry({ db, settings }: Context, limit: Limit, who: string) {
  const { count, minutes } = settings.limits.strict[limit];
  const counters = openCounters(db, limit, count, minutes * 60);
  const { consumedPoints, msBeforeNext } = await counters.penalty(sha256(who));
  if (consumedPoints > count) throw tooMany(msBeforeNext);
  return () => counters.reward(sha256(who));
}

export async function spendMail(context: Context, client: string, email: string) {
  await spendTry(context, 'mailsPerClient', client);
  await spendTry(context, 'mailsPerAccount', email);
}

const knownClients = ({ db }: Context) => openCounters(db, 'knownClient', 1, 0);

/**
 * Counts a login as failed until the function that it gives is called, so that guesses made all at
 * once are counted too. The account's own limit spares clients that have signed in to it before.
 */
export async function spendLogin(context: Context, client: string, email: string) {
  const pair = `${client} ${email}`;
  const refunds = [
    await spendTry(context, 'failedLoginsPerClientAndAccount', pair),
    await spendTry(context, 'failedLoginsPerClient', client),
  ];
  if (!(await knownClients(context).get(sha256(pair)))) {
    refunds.push(await spendTry(context, 'failedLoginsPerAccount', email));
  }
  return () => Promise.all(refunds.map(refund => refund()));
}

/** After this, no stranger's guessing keeps this client out of the account. */
export async function trustClient(context: Context, client: string, email: string) {
  const pair = sha256(`${client} ${email}`);
  await knownClients(context).set(pair, 1, (60 * DAY_MS) / 1000);
  await openCounters(context.db, 'failedLoginsPerClientAndAccount' satisfies Limit, 1, 0).delete(
    pair,
  );
}

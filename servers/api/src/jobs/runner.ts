import { type CronItem, Logger, parseCronItems, run, type TaskList } from 'graphile-worker';
import { deleteExpired } from '../db/repositories/expiry.repository';
import { failAbandonedRuns } from '../db/repositories/import-run.repository';
import { ATTEMPTS, type Jobs } from '../db/repositories/job.repository';
import type { Context } from '../services/context';
import { mailAlert } from '../services/mail/alert.mail';
import { mailConfirmation, mailReset } from '../services/mail/link.mail';
import { keepAppleGrant, requireApple } from '../services/members/apple.service';
import { explain, SetupError } from '../support/errors';
import { type Importer, queueImportIfStale, runScheduledImport } from './import.job';

type Tasks = { [Name in keyof Jobs]?: (payload: Jobs[Name]) => Promise<void> };

const TIDY_SCHEDULE: CronItem = {
  task: 'tidy',
  match: '*/10 * * * *',
  options: { maxAttempts: 1 },
};

function parseSchedule(match: string) {
  const daily = {
    task: 'import',
    match,
    options: { jobKey: 'import', maxAttempts: ATTEMPTS.hours },
  };
  try {
    return parseCronItems(match === 'off' ? [TIDY_SCHEDULE] : [TIDY_SCHEDULE, daily]);
  } catch (error) {
    throw new SetupError(`IMPORT_SCHEDULE must be a cron line, or off (${explain(error)}).`);
  }
}

export async function tidy({ db, clock }: Context) {
  await deleteExpired(db, clock());
  await failAbandonedRuns(db, clock());
}

/** Starts working off the queue in PostgreSQL, and gives a function that stops. */
export async function startJobs(context: Context, importer: Importer) {
  const { db, log, settings } = context;
  const stopping = new AbortController();
  const parsedCronItems = parseSchedule(settings.city.schedule);
  const logger = new Logger(() => (level, message) => {
    if (/^(error|warning)$/.test(level)) log.warn(message.split('\n')[0]);
  });

  // Each outside service has workers of its own, so that one that hangs holds up nothing else.
  const work = (concurrency: number, tasks: Tasks, schedule: typeof parsedCronItems = []) =>
    run({
      pgPool: db,
      logger,
      concurrency,
      noHandleSignals: true,
      taskList: tasks as TaskList,
      parsedCronItems: schedule,
    });

  await tidy(context);
  const chores: Tasks = { tidy: () => tidy(context) };
  if (settings.city.schedule !== 'off') {
    chores.import = payload =>
      runScheduledImport(context, payload, () => importer(stopping.signal));
    await queueImportIfStale(context);
  }
  const runners = await Promise.all([
    work(2, chores, parsedCronItems),
    context.mailer &&
      work(4, {
        mailAlert: payload => mailAlert(context, payload),
        mailReset: payload => mailReset(context, payload),
        mailConfirmation: payload => mailConfirmation(context, payload),
      }),
    context.apple &&
      work(2, {
        appleExchange: payload => keepAppleGrant(context, payload),
        appleRevoke: grant => requireApple(context).revoke(grant.clientId, grant.refreshToken),
      }),
  ]);

  return async () => {
    stopping.abort();
    await Promise.allSettled(runners.map(async runner => runner?.stop()));
  };
}

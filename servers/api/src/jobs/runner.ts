import { type CronItem, Logger, parseCronItems, type TaskList } from 'graphile-worker';
import { PermanentMailError } from '../clients/mail.client';
import { deleteExpired } from '../db/repositories/expiry.repository';
import { failAbandonedRuns } from '../db/repositories/import-run.repository';
import { ATTEMPTS, type Jobs, unlockAbandonedJobs } from '../db/repositories/job.repository';
import type { Context } from '../services/context';
import {
  sendConfirmationMail,
  sendPasswordRemovedMail,
  sendResetMail,
} from '../services/mail/link.mail';
import { sendAlerts } from '../services/members/alert.service';
import { keepAppleGrant, requireApple } from '../services/members/apple.service';
import { explain, SetupError } from '../support/errors';
import { type Importer, queueImportIfStale, runScheduledImport } from './import.job';
import { superviseRunner } from './runner.supervisor';

type Tasks = { [Name in keyof Jobs]?: (payload: Jobs[Name]) => Promise<void> };

const MAINTENANCE_SCHEDULES: CronItem[] = [
  { task: 'tidy', match: '*/10 * * * *', options: { maxAttempts: 1 } },
  { task: 'unlock', match: '* * * * *', options: { maxAttempts: 1 } },
];

function parseSchedule(match: string) {
  const daily = {
    task: 'import',
    match,
    options: { jobKey: 'import', maxAttempts: ATTEMPTS.hours },
  };
  try {
    return parseCronItems(
      match === 'off' ? MAINTENANCE_SCHEDULES : [...MAINTENANCE_SCHEDULES, daily],
    );
  } catch (error) {
    throw new SetupError(`IMPORT_SCHEDULE must be a cron line, or off (${explain(error)}).`);
  }
}

export async function runCleanup({ db, clock }: Context) {
  await deleteExpired(db, clock());
  await failAbandonedRuns(db, clock());
}

/** Starts the job workers. Returns a function that stops them after their current jobs. */
export async function startJobs(context: Context, importer: Importer) {
  const { log, settings } = context;
  const controller = new AbortController();
  const cronItems = parseSchedule(settings.city.schedule);
  const logger = new Logger(() => (level, message) => {
    if (/^(error|warning)$/.test(level)) log.warn(message.split('\n')[0]);
  });

  // Each external service has its own worker pool, so that its timeouts cannot block other jobs.
  const supervisors: Promise<void>[] = [];
  function startPool(concurrency: number, tasks: Tasks, parsedCronItems: typeof cronItems = []) {
    const options = { logger, concurrency, taskList: tasks as TaskList, parsedCronItems };
    supervisors.push(superviseRunner(context, options, controller.signal));
  }

  function logPermanentFailure(error: unknown) {
    if (!(error instanceof PermanentMailError)) throw error;
    log.warn(error.message);
  }

  const unlockJobs = () => unlockAbandonedJobs(context.db, settings.jobs.lockTimeoutMs);
  await runCleanup(context);
  await unlockJobs();
  const scheduledTasks: Tasks = { tidy: () => runCleanup(context), unlock: unlockJobs };
  if (settings.city.schedule !== 'off') {
    scheduledTasks.import = payload =>
      runScheduledImport(context, payload, () => importer(controller.signal));
    await queueImportIfStale(context);
  }
  startPool(2, scheduledTasks, cronItems);
  if (context.mailer) {
    startPool(4, {
      mailAlert: payload => sendAlerts(context, payload),
      mailPasswordRemoved: payload =>
        sendPasswordRemovedMail(context, payload).catch(logPermanentFailure),
      mailReset: payload => sendResetMail(context, payload).catch(logPermanentFailure),
      mailConfirmation: payload =>
        sendConfirmationMail(context, payload).catch(logPermanentFailure),
    });
  }
  if (context.apple) {
    startPool(2, {
      appleExchange: payload => keepAppleGrant(context, payload),
      appleRevoke: grant => requireApple(context).revoke(grant.clientId, grant.refreshToken),
    });
  }

  return async () => {
    controller.abort();
    await Promise.all(supervisors);
  };
}

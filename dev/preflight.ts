// Runs before the tests, so that a missing prerequisite is one message instead of many failures.
import { runCommand } from '@placard/api/support/command';
import { getLaunchOptions } from './support/chromium';
import { scratchDatabase } from './support/databases';

runCommand(async () => {
  getLaunchOptions();
  const database = await scratchDatabase({ migrated: false });
  await database.drop();
});

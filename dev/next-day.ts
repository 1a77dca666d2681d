import { runCommand } from '@placard/api/support/command';
import { SetupError } from '@placard/api/support/errors';
import { WEB_URL } from './options';

runCommand(async () => {
  const response = await fetch(`${WEB_URL}/dev/next-day`, { method: 'POST' }).catch(() => {
    throw new SetupError('Start `npm run dev` first, and leave it running.');
  });
  console.info(await response.text());
});

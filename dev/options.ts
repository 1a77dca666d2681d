import { hash } from 'node:crypto';
import { existsSync, statSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { SetupError } from '@placard/api/support/errors';

export const PORTS = {
  api: Number(process.env.PORT || 4000),
  web: Number(process.env.WEB_PORT || 3000),
};

export const WEB_URL = `http://localhost:${PORTS.web}`;

/** A file named on the command line. npm leaves the caller's folder in INIT_CWD. */
export function findCityFile(name: string): string {
  const path = resolve(process.env.INIT_CWD ?? '', name);
  if (!existsSync(path)) throw new SetupError(`--city names ${path}, which does not exist.`);
  return path;
}

/** Each source has a database of its own, so that invented and real records never meet. */
export function readOptions() {
  const { city = 'sample', today } = parseArgs({
    options: { city: { type: 'string' }, today: { type: 'string' } },
  }).values;
  if (today && !(/^\d{4}-\d\d-\d\d$/.test(today) && Date.parse(today))) {
    throw new SetupError('--today must be a date such as 2026-07-20.');
  }
  const file = city === 'sample' || city === 'live' ? undefined : findCityFile(city);
  const variant =
    file || today
      ? `_${hash('md5', [file, file && statSync(file).mtimeMs, today].join()).slice(0, 8)}`
      : '';
  return {
    isSample: city === 'sample',
    file,
    today,
    database: `placard_dev_${file ? 'file' : city}${variant}`,
  };
}

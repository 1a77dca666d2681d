import { explain, isDatabaseOutage, SetupError } from './errors';

/** A wrong database, role, password or privilege. */
const DATABASE_SETUP_CODES = /^(3D000|28000|28P01|42501)$/;

function advise(error: unknown): string | null {
  if (error instanceof SetupError) return error.message;
  const { code, port } = error as { code?: string; port?: number };
  if (code === 'EADDRINUSE') {
    return `Port ${port} is taken: stop the program that uses it, or set PORT to another.`;
  }
  if (isDatabaseOutage(error) || DATABASE_SETUP_CODES.test(code ?? '')) {
    return `Cannot use PostgreSQL (${explain(error)}): start it, or correct DATABASE_URL.`;
  }
  return code?.startsWith('ERR_PARSE_ARGS') ? explain(error) : null;
}

/** Runs a program's main function. A fault that its user can fix ends it with one sentence. */
export function runCommand(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(advise(error) ?? error);
    process.exit(1);
  });
}

/** Ends the program cleanly on Ctrl-C or SIGTERM. npm passes a signal on, so it may come twice. */
export function stopOnSignal(stop: () => Promise<unknown>): void {
  let stopping: Promise<unknown> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      stopping ??= stop().finally(() => process.exit());
    });
  }
}

import Type from 'typebox';
import type { Context } from '../services/context';
import { createError } from '../support/errors';
import { buildResponseSchemas, type Api } from './route.helpers';

const check = (summary: string) => ({
  config: { rateLimit: false as const },
  schema: {
    tags: ['Health'],
    summary,
    response: buildResponseSchemas(Type.Object({ status: Type.String() })),
  },
});

export function healthRoutes(api: Api, { catalog }: Context) {
  api.get('/health/live', check('The process is running'), () => ({ status: 'ok' }));

  api.get('/health/ready', check('Searches can be answered'), () => {
    // Searches are answered from memory, so a database outage leaves a replica ready.
    if (catalog.snapshot.runId === 0) throw createError('recordsLoading');
    return { status: 'ok' };
  });
}

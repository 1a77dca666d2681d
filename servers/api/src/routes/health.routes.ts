import Type from 'typebox';
import type { Context } from '../services/context';
import { databaseDown } from '../support/errors';
import { answers, type Api } from './route.helpers';

const check = (summary: string) => ({
  config: { rateLimit: false as const },
  schema: { tags: ['Health'], summary, response: answers(Type.Object({ status: Type.String() })) },
});

export function healthRoutes(api: Api, { catalog }: Context) {
  api.get('/health/live', check('The process is running'), () => ({ status: 'ok' }));

  api.get('/health/ready', check('Searches can be answered and the database is in reach'), () => {
    if (!catalog.isConnected) throw databaseDown();
    return { status: 'ok' };
  });
}

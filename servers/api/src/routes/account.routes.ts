import { AlertsSchema, MailedTokenSchema, Reply, UserSchema } from '@placard/domain/schemas';
import type { Context } from '../services/context';
import { confirmEmail, deleteAccount, setAlerts } from '../services/members/account.service';
import { answers, type Api, clientOf, memberOf, MEMBERS_ONLY, NO_CONTENT } from './route.helpers';

const group = { tags: ['Account'], security: MEMBERS_ONLY };
const response = answers(Reply(UserSchema));

export function accountRoutes(api: Api, context: Context) {
  api.get('/me', { schema: { ...group, summary: 'The member', response } }, async request => ({
    data: await memberOf(context, request),
  }));

  api.delete(
    '/me',
    { schema: { ...group, summary: 'Delete the account', response: NO_CONTENT } },
    async (request, reply) =>
      reply.code(204).send(await deleteAccount(context, await memberOf(context, request))),
  );

  api.put(
    '/me/alerts',
    { schema: { ...group, summary: 'Turn alerts on or off', body: AlertsSchema, response } },
    async request => {
      const member = await memberOf(context, request);
      return { data: await setAlerts(context, clientOf(request), member, request.body.enabled) };
    },
  );

  api.post(
    '/me/email/confirm',
    { schema: { ...group, summary: 'Prove the address', body: MailedTokenSchema, response } },
    async request => ({
      data: await confirmEmail(context, await memberOf(context, request), request.body.token),
    }),
  );
}

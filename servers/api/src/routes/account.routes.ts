import {
  AlertsSchema,
  LanguageChoiceSchema,
  MailedTokenSchema,
  Reply,
  UserSchema,
} from '@placard/domain/schemas';
import type { Context } from '../services/context';
import {
  confirmEmail,
  deleteAccount,
  setAlerts,
  setLanguage,
} from '../services/members/account.service';
import {
  buildResponseSchemas,
  type Api,
  getClientKey,
  getSessionToken,
  requireMember,
  MEMBERS_ONLY,
  NO_CONTENT,
} from './route.helpers';

const group = { tags: ['Account'], security: MEMBERS_ONLY };
const response = buildResponseSchemas(Reply(UserSchema));

export function accountRoutes(api: Api, context: Context) {
  api.get('/me', { schema: { ...group, summary: 'The member', response } }, async request => ({
    data: await requireMember(context, request),
  }));

  api.delete(
    '/me',
    { schema: { ...group, summary: 'Delete the account', response: NO_CONTENT } },
    async (request, reply) =>
      reply.code(204).send(await deleteAccount(context, getSessionToken(request))),
  );

  api.put(
    '/me/alerts',
    { schema: { ...group, summary: 'Turn alerts on or off', body: AlertsSchema, response } },
    async request => {
      const member = await requireMember(context, request);
      return {
        data: await setAlerts(context, getClientKey(request), member, request.body.enabled),
      };
    },
  );

  api.put(
    '/me/language',
    {
      schema: {
        ...group,
        summary: "Set the language of the member's mail",
        body: LanguageChoiceSchema,
        response,
      },
    },
    async request => ({
      data: await setLanguage(
        context,
        await requireMember(context, request),
        request.body.language,
      ),
    }),
  );

  api.post(
    '/me/email/confirm',
    {
      schema: {
        ...group,
        summary: 'Prove the address and turn alerts on',
        body: MailedTokenSchema,
        response,
      },
    },
    async request => ({
      data: await confirmEmail(context, await requireMember(context, request), request.body.token),
    }),
  );
}

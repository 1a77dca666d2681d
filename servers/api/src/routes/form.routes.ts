import formBody from '@fastify/formbody';
import { PAGES } from '@placard/domain';
import { MailedTokenSchema } from '@placard/domain/schemas';
import Type from 'typebox';
import { APPLE_RETURN_PATH } from '../clients/apple.client';
import type { Context } from '../services/context';
import { unsubscribe } from '../services/members/account.service';
import { type Api, NO_CONTENT } from './route.helpers';

const Field = Type.Optional(Type.String({ maxLength: 4000 }));

/** The two routes that others post forms to: Apple's page, and a mail provider's unsubscribe button. */
export async function formRoutes(api: Api, context: Context) {
  await api.register(formBody);
  // RFC 8058 allows either kind of form. Its content is a constant, so it need not be parsed.
  api.addContentTypeParser('multipart/form-data', { parseAs: 'buffer' }, (_request, _body, done) =>
    done(null),
  );

  api.post(
    PAGES.unsubscribe,
    {
      schema: {
        tags: ['Account'],
        summary: 'Turn alerts off with the link in one of them',
        querystring: MailedTokenSchema,
        response: NO_CONTENT,
      },
    },
    async ({ query }, reply) => reply.code(204).send(await unsubscribe(context, query.token)),
  );

  // This signs nobody in. The page checks `state` against its own and then calls /auth/apple with
  // the nonce that only it holds. A fragment reaches no server and no log.
  api.post(
    APPLE_RETURN_PATH,
    {
      schema: {
        hide: true,
        body: Type.Object(
          { state: Field, code: Field, id_token: Field, error: Field },
          { additionalProperties: false },
        ),
      },
    },
    ({ body }, reply) =>
      reply.redirect(`${PAGES.signIn}#${new URLSearchParams(body).toString()}`, 303),
  );
}

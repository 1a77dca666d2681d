import * as schemas from '@placard/domain/schemas';
import type { Context } from '../services/context';
import { signInWithApple } from '../services/members/apple.service';
import { confirmReset, requestReset } from '../services/members/reset.service';
import { logIn, logOut, signUp } from '../services/members/session.service';
import { answers, type Api, clientOf, MEMBERS_ONLY, NO_CONTENT, tokenOf } from './route.helpers';

const tags = ['Signing in'];
const response = answers(schemas.Reply(schemas.SessionSchema));

export function authRoutes(api: Api, context: Context) {
  api.post(
    '/auth/signup',
    { schema: { tags, summary: 'Create an account', body: schemas.CredentialsSchema, response } },
    async request => ({ data: await signUp(context, clientOf(request), request.body) }),
  );

  api.post(
    '/auth/login',
    { schema: { tags, summary: 'Log in', body: schemas.CredentialsSchema, response } },
    async request => ({ data: await logIn(context, clientOf(request), request.body) }),
  );

  api.post(
    '/auth/apple',
    {
      schema: {
        tags,
        summary: 'Sign in with Apple',
        body: schemas.AppleCredentialSchema,
        response,
      },
    },
    async request => ({ data: await signInWithApple(context, clientOf(request), request.body) }),
  );

  api.post(
    '/auth/logout',
    { schema: { tags, summary: 'End this session', security: MEMBERS_ONLY, response: NO_CONTENT } },
    async (request, reply) => reply.code(204).send(await logOut(context, tokenOf(request))),
  );

  api.post(
    '/auth/reset',
    {
      schema: {
        tags,
        summary: 'Mail a reset link, if the address has an account',
        body: schemas.ResetRequestSchema,
        response: NO_CONTENT,
      },
    },
    async (request, reply) =>
      reply.code(204).send(await requestReset(context, clientOf(request), request.body.email)),
  );

  api.post(
    '/auth/reset/confirm',
    {
      schema: {
        tags,
        summary: 'Set a new password and end every session',
        body: schemas.NewPasswordSchema,
        response: NO_CONTENT,
      },
    },
    async (request, reply) =>
      reply.code(204).send(await confirmReset(context, clientOf(request), request.body)),
  );
}

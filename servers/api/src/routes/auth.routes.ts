import * as schemas from '@placard/domain/schemas';
import type { Context } from '../services/context';
import { handleAppleNotification, signInWithApple } from '../services/members/apple.service';
import { checkResetToken, confirmReset, requestReset } from '../services/members/reset.service';
import { logIn, logOut, signUp } from '../services/members/session.service';
import {
  buildResponseSchemas,
  type Api,
  getClientKey,
  MEMBERS_ONLY,
  NO_CONTENT,
  getSessionToken,
} from './route.helpers';

const tags = ['Signing in'];
const response = buildResponseSchemas(schemas.Reply(schemas.SessionSchema));

export function authRoutes(api: Api, context: Context) {
  api.post(
    '/auth/signup',
    { schema: { tags, summary: 'Create an account', body: schemas.CredentialsSchema, response } },
    async request => ({ data: await signUp(context, getClientKey(request), request.body) }),
  );

  api.post(
    '/auth/login',
    { schema: { tags, summary: 'Log in', body: schemas.CredentialsSchema, response } },
    async request => ({ data: await logIn(context, getClientKey(request), request.body) }),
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
    async request => ({ data: await signInWithApple(context, request.body) }),
  );

  api.post(
    '/auth/apple/notifications',
    {
      schema: {
        tags,
        summary: "Apple's server-to-server notifications",
        body: schemas.AppleNotificationSchema,
      },
    },
    // Apple retries after any status but 200.
    async (request, reply) =>
      reply.send(await handleAppleNotification(context, request.body.payload)),
  );

  api.post(
    '/auth/logout',
    { schema: { tags, summary: 'End this session', security: MEMBERS_ONLY, response: NO_CONTENT } },
    async (request, reply) => reply.code(204).send(await logOut(context, getSessionToken(request))),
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
      reply.code(204).send(await requestReset(context, getClientKey(request), request.body)),
  );

  api.post(
    '/auth/reset/check',
    {
      schema: {
        tags,
        summary: 'Check that a reset link still works',
        body: schemas.MailedTokenSchema,
        response: NO_CONTENT,
      },
    },
    async (request, reply) =>
      reply.code(204).send(await checkResetToken(context, request.body.token)),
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
      reply.code(204).send(await confirmReset(context, getClientKey(request), request.body)),
  );
}

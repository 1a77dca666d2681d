import { FeedbackSchema } from '@placard/domain/schemas';
import type { Context } from '../services/context';
import { sendFeedback } from '../services/members/feedback.service';
import { findMember } from '../services/members/session.service';
import { type Api, getClientKey, NO_CONTENT, getSessionToken } from './route.helpers';

export function feedbackRoutes(api: Api, context: Context) {
  api.post(
    '/feedback',
    {
      schema: {
        tags: ['Feedback'],
        summary: 'Send a message, signed in or not',
        body: FeedbackSchema,
        response: NO_CONTENT,
      },
    },
    async (request, reply) => {
      const member = await findMember(context, getSessionToken(request));
      await sendFeedback(context, getClientKey(request), member, request.body);
      return reply.code(204).send();
    },
  );
}

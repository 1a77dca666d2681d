import {
  validateEmail,
  type Feedback,
  validateFeedback,
  normalizeEmail,
  type User,
} from '@placard/domain';
import { saveFeedback } from '../../db/repositories/feedback.repository';
import { requireValid } from '../../support/errors';
import type { Context } from '../context';
import { consumeRateLimits } from './limit.service';

export async function sendFeedback(
  context: Context,
  client: string,
  member: User | null,
  feedback: Feedback,
) {
  const replyEmail = normalizeEmail(feedback.replyEmail ?? '') || undefined;
  requireValid(validateFeedback(feedback.message), replyEmail && validateEmail(replyEmail));
  await consumeRateLimits(context, { feedbackPerClient: client });
  await saveFeedback(context.db, member?.id ?? null, {
    ...feedback,
    message: feedback.message.trim(),
    replyEmail,
  });
}

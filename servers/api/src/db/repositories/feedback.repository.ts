import type { Feedback } from '@placard/domain';
import type { Queryable } from '../database';

/** A retry with the same id replaces the text. One from another sender is stored separately. */
export async function saveFeedback(db: Queryable, userId: string | null, feedback: Feedback) {
  const { rowCount } = await db.query(
    `INSERT INTO feedback (id, user_id, message, reply_email, app_version, restaurant_id)
     VALUES (coalesce($1, gen_random_uuid()), $2, $3, $4, $5, $6)
     ON CONFLICT (id) DO UPDATE
     SET user_id = $2, message = $3, reply_email = $4, app_version = $5, restaurant_id = $6
     WHERE feedback.user_id IS NULL OR feedback.user_id = $2`,
    [
      feedback.id,
      userId,
      feedback.message,
      feedback.replyEmail,
      feedback.appVersion,
      feedback.restaurantId,
    ],
  );
  if (rowCount === 0) await saveFeedback(db, userId, { ...feedback, id: undefined });
}

export async function unlinkFeedback(db: Queryable, userId: string) {
  await db.query('UPDATE feedback SET user_id = NULL, reply_email = NULL WHERE user_id = $1', [
    userId,
  ]);
}

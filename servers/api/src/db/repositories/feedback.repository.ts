import type { Feedback } from '@placard/domain';
import type { Queryable } from '../database';

export async function insertFeedback(db: Queryable, userId: string | null, feedback: Feedback) {
  await db.query(
    `INSERT INTO feedback (id, user_id, message, reply_email, app_version, restaurant_id)
     VALUES (coalesce($1, gen_random_uuid()), $2, $3, $4, $5, $6) ON CONFLICT DO NOTHING`,
    [
      feedback.id,
      userId,
      feedback.message,
      feedback.replyEmail,
      feedback.appVersion,
      feedback.restaurantId,
    ],
  );
}

export async function unlinkFeedback(db: Queryable, userId: string) {
  await db.query('UPDATE feedback SET user_id = NULL, reply_email = NULL WHERE user_id = $1', [
    userId,
  ]);
}

import type { Language, User } from '@placard/domain';
import { firstRow, isoInstant, type Queryable } from '../database';

export const USER_FIELDS = `users.id, email, email_confirmed AS "emailConfirmed", alerts, language,
  apple_subject IS NOT NULL AS "usesApple", ${isoInstant('created_at')} AS "createdAt"`;

type NewUser = Partial<Record<'email' | 'passwordHash' | 'appleSubject', string | null>>;

/** Returns undefined if the address or the Apple ID has an account. Apple's address counts as proved. */
export function insertUser(db: Queryable, { email, passwordHash, appleSubject }: NewUser) {
  return firstRow<User>(
    db,
    `INSERT INTO users (email, password_hash, apple_subject, email_confirmed) VALUES ($1, $2, $3, $4)
     ON CONFLICT DO NOTHING RETURNING ${USER_FIELDS}`,
    [email, passwordHash, appleSubject, Boolean(appleSubject && email)],
  );
}

export function findUser(db: Queryable, by: 'id' | 'email' | 'apple_subject', value: string) {
  return firstRow<User>(db, `SELECT ${USER_FIELDS} FROM users WHERE ${by} = $1`, [value]);
}

export async function findPasswordHash(db: Queryable, email: string) {
  const sql = 'SELECT password_hash AS hash FROM users WHERE email = $1';
  return (await firstRow<{ hash: string | null }>(db, sql, [email]))?.hash ?? null;
}

/** Holds off a reset until the transaction ends, and gives nothing if one came first. */
export function lockUserWithPassword(tx: Queryable, email: string, passwordHash: string) {
  const sql = `SELECT ${USER_FIELDS} FROM users WHERE email = $1 AND password_hash = $2 FOR SHARE`;
  return firstRow<User>(tx, sql, [email, passwordHash]);
}

/** Makes a member's own changes take turns. False if the account is gone. */
export async function lockUser(tx: Queryable, id: string): Promise<boolean> {
  return !!(await firstRow(tx, 'SELECT id FROM users WHERE id = $1 FOR UPDATE', [id]));
}

/** Joins the account of that address, dropping a password set by someone who never proved it. */
export function attachApple(db: Queryable, email: string, subject: string) {
  return firstRow<User>(
    db,
    `UPDATE users
     SET apple_subject = $2, email_confirmed = true,
         password_hash = CASE WHEN email_confirmed THEN password_hash END,
         alerts = alerts AND email_confirmed
     WHERE email = $1 AND apple_subject IS NULL RETURNING ${USER_FIELDS}`,
    [email, subject],
  );
}

/** A reset proves the address. Alerts asked for before that may have been a stranger's wish. */
export function resetPassword(db: Queryable, id: string, passwordHash: string) {
  return firstRow<User>(
    db,
    `UPDATE users SET password_hash = $2, alerts = alerts AND email_confirmed, email_confirmed = true
     WHERE id = $1 RETURNING ${USER_FIELDS}`,
    [id, passwordHash],
  );
}

export function setUserFlag(
  db: Queryable,
  id: string,
  flag: 'alerts' | 'email_confirmed',
  value: boolean,
) {
  const sql = `UPDATE users SET ${flag} = $2 WHERE id = $1 RETURNING ${USER_FIELDS}`;
  return firstRow<User>(db, sql, [id, value]);
}

export function updateLanguage(db: Queryable, id: string, language: Language) {
  const sql = `UPDATE users SET language = $2 WHERE id = $1 RETURNING ${USER_FIELDS}`;
  return firstRow<User>(db, sql, [id, language]);
}

export async function deleteUser(db: Queryable, id: string) {
  await db.query('DELETE FROM users WHERE id = $1', [id]);
}
